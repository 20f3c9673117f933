import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import {LENGTH_UNITS} from '../../catalog/types';
import {createTextSchema, parseFields} from '../../catalog/validation';
import {MAX_TEXT_LENGTHS} from '../../catalog/works/workFieldsSchema';
import {ListGroup} from '../../components/lists/ListGroup';
import {ListRow} from '../../components/lists/ListRow';
import {ToggleRow} from '../../components/lists/ToggleRow';
import {useDialogs} from '../../components/sheets/useDialogs';
import {unitMessages} from '../../i18n/workMessages';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectAllSettings, updateSettings} from '../../store/settings';
import {appearanceMessages, messages} from './messages';

const APPEARANCES = ['system', 'light', 'dark'] as const;

const artistSchema = object({
  defaultArtist: createTextSchema(MAX_TEXT_LENGTHS.artist),
});

export function DefaultsSection(): ReactElement {
  const {formatMessage} = useIntl();
  const {chooseOption, promptText} = useDialogs();
  const dispatch = useStoreDispatch();
  const settings = useStoreSelector(selectAllSettings);

  function promptArtist(): void {
    promptText({
      title: formatMessage(messages.artist),
      description: formatMessage(messages.artistDescription),
      label: formatMessage(messages.artistName),
      initialText: settings.defaultArtist,
      autoCapitalize: 'words',
      onSubmit: defaultArtist =>
        dispatch(updateSettings(parseFields(artistSchema, {defaultArtist}))),
    });
  }

  async function chooseUnit(): Promise<void> {
    const defaultUnit = await chooseOption({
      title: formatMessage(messages.unit),
      selectedValue: settings.defaultUnit,
      options: LENGTH_UNITS.map(value => ({
        value,
        label: formatMessage(unitMessages[value]),
      })),
    });
    if (defaultUnit) {
      dispatch(updateSettings({defaultUnit}));
    }
  }

  async function chooseAppearance(): Promise<void> {
    const appearance = await chooseOption({
      title: formatMessage(messages.appearance),
      selectedValue: settings.appearance,
      options: APPEARANCES.map(value => ({
        value,
        label: formatMessage(appearanceMessages[value]),
      })),
    });
    if (appearance) {
      dispatch(updateSettings({appearance}));
    }
  }

  return (
    <ListGroup title={formatMessage(messages.defaults)}>
      <ListRow
        title={formatMessage(messages.artist)}
        value={settings.defaultArtist || formatMessage(messages.notSet)}
        onPress={promptArtist}
      />
      <ListRow
        title={formatMessage(messages.unit)}
        value={settings.defaultUnit}
        onPress={chooseUnit}
      />
      <ToggleRow
        title={formatMessage(messages.captureTips)}
        isOn={settings.tipsEnabled}
        onChange={tipsEnabled => dispatch(updateSettings({tipsEnabled}))}
      />
      <ListRow
        title={formatMessage(messages.appearance)}
        value={formatMessage(appearanceMessages[settings.appearance])}
        onPress={chooseAppearance}
      />
    </ListGroup>
  );
}
