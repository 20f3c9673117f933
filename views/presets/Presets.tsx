import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ListGroup} from '../../components/lists/ListGroup';
import {ListRow} from '../../components/lists/ListRow';
import {describePreset} from '../../components/presets/describePreset';
import {messages as presetMessages} from '../../components/presets/messages';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {Skeleton} from '../../components/states/Skeleton';
import {useNavigation} from '../../navigation/useNavigation';
import {useListPresetsQuery} from '../../store/presets';
import {messages} from './messages';

export function Presets(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {openScreen} = useNavigation();
  const {data: presets, isError, refetch} = useListPresetsQuery();

  function addPreset(): void {
    openScreen('PresetForm', {preset: {name: '', fields: {}}});
  }

  function renderContent(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={refetch} />;
    }
    if (!presets) {
      return <Skeleton heights={[56, 56, 56]} />;
    }
    if (presets.length === 0) {
      return (
        <EmptyState
          title={formatMessage(messages.emptyTitle)}
          description={formatMessage(presetMessages.purpose)}>
          <Button
            icon="plus"
            label={formatMessage(presetMessages.newPreset)}
            onPress={addPreset}
          />
        </EmptyState>
      );
    }
    return (
      <ListGroup footnote={formatMessage(messages.description)}>
        {presets.map(preset => (
          <ListRow
            key={preset.id}
            title={preset.name}
            description={describePreset(intl, preset.fields)}
            onPress={() => openScreen('PresetForm', {preset})}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <Screen
      header={
        <Header
          trailing={
            <IconButton
              icon="plus"
              edge="end"
              accessibilityLabel={formatMessage(presetMessages.newPreset)}
              onPress={addPreset}
            />
          }
        />
      }>
      <ScreenTitle title={formatMessage(messages.title)} />
      {renderContent()}
    </Screen>
  );
}
