import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {WorkTile} from '../../catalog/library/workTiles';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ListGroup} from '../../components/lists/ListGroup';
import {ScreenList} from '../../components/lists/ScreenList';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {EmptyState} from '../../components/states/EmptyState';
import {useToasts} from '../../components/toasts/useToasts';
import {Touchable} from '../../components/Touchable';
import {WorkSummary} from '../../components/works/WorkSummary';
import {spacing} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import type {RouteParams} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useRenumberWorksMutation} from '../../store/sync';
import type {SyncReview} from '../../sync/review/getSyncReview';
import {messages} from './messages';
import {useRenumberingPlan} from './useRenumberingPlan';

interface RenumberingListProps {
  review: SyncReview;
  params: RouteParams['DuplicateNumbers'];
}

export function RenumberingList({
  review,
  params,
}: RenumberingListProps): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {showError, showToast} = useToasts();
  const {groups, newNumbers, keepNumber} = useRenumberingPlan(review, params);
  const [renumberWorks, {isLoading}] = useRenumberWorksMutation();
  const count = newNumbers.size;

  async function applyPlan(): Promise<void> {
    try {
      await renumberWorks([...newNumbers.keys()]).unwrap();
      showToast({
        tone: 'success',
        message: formatMessage(messages.renumbered, {count}),
      });
      await closeScreen();
    } catch (error) {
      showError(error);
    }
  }

  function renderWork(tile: WorkTile): ReactElement {
    const inventoryNumber = newNumbers.get(tile.id);
    const isKept = inventoryNumber === undefined;
    return (
      <Touchable
        key={tile.id}
        role="radio"
        aria-checked={isKept}
        onPress={() => keepNumber(tile.id)}>
        <WorkSummary
          image={tile.thumbnail}
          title={tile.title}
          description={formatMessage(
            isKept ? messages.keeps : messages.becomes,
            {inventoryNumber},
          )}
          trailing={isKept && <Icon name="check" />}
        />
      </Touchable>
    );
  }

  if (groups.length === 0) {
    return (
      <Screen>
        <EmptyState
          title={formatMessage(messages.emptyTitle)}
          description={formatMessage(messages.emptyDescription)}>
          <Button
            label={formatMessage(commonMessages.done)}
            onPress={closeScreen}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      layout="list"
      footer={
        <Button
          label={formatMessage(messages.renumber, {count})}
          isBusy={isLoading}
          onPress={applyPlan}
        />
      }>
      <ScreenList
        data={groups}
        keyExtractor={([firstTile]) => firstTile.id}
        ListHeaderComponent={
          <ScreenTitle
            title={formatMessage(messages.title)}
            description={formatMessage(messages.description)}
          />
        }
        renderItem={({item: group}) => (
          <View role="radiogroup" style={styles.group}>
            <ListGroup title={group[0].inventoryNumber ?? undefined}>
              {group.map(renderWork)}
            </ListGroup>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({group: {paddingBottom: spacing.lg}});
