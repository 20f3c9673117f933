import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useLibraryWorks} from '../../components/works/useLibraryWorks';
import {commonMessages} from '../../i18n/commonMessages';
import type {RouteParams} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useFindCollectionQuery} from '../../store/collections';
import {LibraryFilters} from './LibraryFilters';
import {LibraryPlaceholder} from './LibraryPlaceholder';
import {messages} from './messages';
import {SelectionHeader} from './SelectionHeader';
import {useEditMembership} from './useEditMembership';
import {useLibraryQuery} from './useLibraryQuery';
import {useSelection} from './useSelection';
import {WorkGrid} from './WorkGrid';

/** The whole library as a picker of works for one collection. */
export function AddToCollection({
  collectionId,
}: RouteParams['AddToCollection']): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {data: collection} = useFindCollectionQuery(collectionId);
  const libraryQuery = useLibraryQuery(null);
  const works = useLibraryWorks(libraryQuery.query);
  const selection = useSelection(new Set());
  const editMembership = useEditMembership();
  const workIds = [...(selection.selectedIds ?? [])];

  async function addSelectedWorks(): Promise<void> {
    if (collection && (await editMembership('add', collection, workIds))) {
      await closeScreen();
    }
  }

  return (
    <Screen
      layout="list"
      header={
        <SelectionHeader
          query={libraryQuery.query}
          works={works}
          selection={selection}
          closeLabel={formatMessage(commonMessages.cancel)}
          onClose={closeScreen}
        />
      }
      footer={
        <Button
          label={formatMessage(messages.addSelectedWorks)}
          isDisabled={!collection || workIds.length === 0}
          onPress={addSelectedWorks}
        />
      }>
      <WorkGrid
        tiles={works.tiles}
        selectedIds={selection.selectedIds}
        onPressWork={selection.toggleWork}
        onLongPressWork={selection.toggleWork}
        onEndReached={works.loadNextPage}
        header={
          <LibraryFilters
            query={libraryQuery.enteredQuery}
            hasCollectionFilter
            onChange={libraryQuery.changeQuery}
          />
        }
        placeholder={
          <LibraryPlaceholder works={works} libraryQuery={libraryQuery}>
            <EmptyState
              title={formatMessage(messages.emptyTitle)}
              description={formatMessage(messages.nothingToAddDescription)}
            />
          </LibraryPlaceholder>
        }
      />
    </Screen>
  );
}
