import {useCallback, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {DEFAULT_WORK_QUERY} from '../../catalog/library/listWorks';
import {PendingCapturesBanner} from '../../components/pending-captures/PendingCapturesBanner';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {SyncLibraryBanner} from '../../components/sync/SyncLibraryBanner';
import {spacing} from '../../helpers/theme';
import {useDebouncedValue} from '../../helpers/useDebouncedValue';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import {ADD_BUTTON_CLEARANCE_PT, AddButton} from './AddButton';
import {LibraryFilters} from './LibraryFilters';
import {LibraryHeader} from './LibraryHeader';
import {LibraryPlaceholder} from './LibraryPlaceholder';
import {SelectionActions} from './SelectionActions';
import {SelectionHeader} from './SelectionHeader';
import {useLibraryWorks} from '../../components/works/useLibraryWorks';
import {useSelection} from './useSelection';
import {WorkGrid} from './WorkGrid';

interface WorkBrowserProps {
  title: string;
  /** Limits the screen to one collection. `null` shows the whole library. */
  fixedCollectionId: string | null;
}

export function WorkBrowser({
  title,
  fixedCollectionId,
}: WorkBrowserProps): ReactElement {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const initialQuery = {...DEFAULT_WORK_QUERY, collectionId: fixedCollectionId};
  const [enteredQuery, setEnteredQuery] = useState(initialQuery);
  const query = {
    ...enteredQuery,
    search: useDebouncedValue(enteredQuery.search.trim()),
  };
  const works = useLibraryWorks(query);
  const {selectedIds, toggleWork, selectWorks, endSelection} = useSelection();
  const openWork = useCallback(
    (workId: string) => openScreen('WorkDetail', {workId}),
    [openScreen],
  );

  const isWholeLibrary = fixedCollectionId === null;
  const hasFilter =
    query.status !== null || query.collectionId !== fixedCollectionId;
  const hasSearch = query.search !== '';
  const hasNoWorks = works.state === 'empty' && !hasFilter && !hasSearch;
  const hasAddButton = isWholeLibrary && !hasNoWorks && !selectedIds;
  const countText =
    works.totalCount === undefined || hasNoWorks
      ? undefined
      : formatMessage(commonMessages.workCount, {count: works.totalCount});

  return (
    <Screen
      layout="list"
      bottomControlsHeight={hasAddButton ? ADD_BUTTON_CLEARANCE_PT : 0}
      header={
        selectedIds ? (
          <SelectionHeader
            query={query}
            selectedCount={selectedIds.size}
            totalCount={works.totalCount}
            onSelect={selectWorks}
            onDone={endSelection}
          />
        ) : (
          <LibraryHeader
            fixedCollectionId={fixedCollectionId}
            sort={query.sort}
            hasWorks={!hasNoWorks}
            onStartSelection={() => selectWorks([])}
          />
        )
      }
      footer={
        selectedIds && (
          <SelectionActions
            workIds={[...selectedIds]}
            filteredCollectionId={query.collectionId}
            onFinish={endSelection}
          />
        )
      }>
      <WorkGrid
        tiles={works.tiles}
        selectedIds={selectedIds}
        onPressWork={selectedIds ? toggleWork : openWork}
        onLongPressWork={toggleWork}
        onEndReached={works.loadNextPage}
        header={
          <View style={styles.listHeader}>
            <ScreenTitle title={title} detail={countText} />
            {isWholeLibrary && <PendingCapturesBanner />}
            {isWholeLibrary && <SyncLibraryBanner />}
            {!hasNoWorks && (
              <LibraryFilters
                query={enteredQuery}
                hasCollectionFilter={isWholeLibrary}
                onChange={changes =>
                  setEnteredQuery(current => ({...current, ...changes}))
                }
              />
            )}
          </View>
        }
        placeholder={
          <LibraryPlaceholder
            works={works}
            isWholeLibrary={isWholeLibrary}
            hasFilter={hasFilter}
            hasSearch={hasSearch}
            onClear={() => setEnteredQuery({...initialQuery, sort: query.sort})}
          />
        }
      />
      {hasAddButton && <AddButton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {gap: spacing.md, paddingBottom: spacing.md},
});
