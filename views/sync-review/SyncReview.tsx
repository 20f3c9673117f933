import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ListGroup} from '../../components/lists/ListGroup';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {Skeleton} from '../../components/states/Skeleton';
import {Touchable} from '../../components/Touchable';
import {WorkSummary} from '../../components/works/WorkSummary';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import {useGetSyncReviewQuery} from '../../store/sync';
import {countReviewItems} from '../../sync/review/getSyncReview';
import {messages} from './messages';
import {ReplacedEditRow} from './ReplacedEditRow';

/** The groups are not virtualized. Further rows move up as the user resolves these. */
const MAX_ROW_COUNT = 50;

export function SyncReview(): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen, openScreen} = useNavigation();
  const {data: review, isError, refetch} = useGetSyncReviewQuery();

  if (!review) {
    return (
      <Screen>
        <ScreenTitle title={formatMessage(messages.title)} />
        {isError ? (
          <ErrorState onRetry={refetch} />
        ) : (
          <Skeleton heights={[64, 146, 52]} />
        )}
      </Screen>
    );
  }
  if (countReviewItems(review) === 0) {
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
  const {conflictedWorks, duplicateGroups, replacedEdits} = review;
  return (
    <Screen>
      <ScreenTitle
        title={formatMessage(messages.title)}
        description={formatMessage(messages.description)}
      />
      {conflictedWorks.length > 0 && (
        <ListGroup title={formatMessage(messages.conflictedWorks)}>
          {conflictedWorks.slice(0, MAX_ROW_COUNT).map(tile => (
            <Touchable
              key={tile.id}
              aria-label={tile.title}
              onPress={() => openScreen('ConflictReview', {workId: tile.id})}>
              <WorkSummary
                image={tile.thumbnail}
                title={tile.title}
                description={tile.inventoryNumber ?? undefined}
                trailing={<Icon name="next" size={16} color="textSecondary" />}
              />
            </Touchable>
          ))}
        </ListGroup>
      )}
      {duplicateGroups.length > 0 && (
        <ListGroup title={formatMessage(messages.inventoryNumbers)}>
          <ListRow
            title={formatMessage(messages.duplicates, {
              count: duplicateGroups.length,
            })}
            onPress={() => openScreen('DuplicateNumbers', {})}
          />
        </ListGroup>
      )}
      {replacedEdits.length > 0 && (
        <ListGroup
          title={formatMessage(messages.replacedEdits)}
          footnote={formatMessage(messages.replacedFootnote)}>
          {replacedEdits.slice(0, MAX_ROW_COUNT).map(edit => (
            <ReplacedEditRow key={edit.conflictId} {...edit} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
