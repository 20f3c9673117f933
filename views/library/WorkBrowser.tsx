import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {PendingCapturesBanner} from '../../components/pending-captures/PendingCapturesBanner';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {SyncLibraryBanner} from '../../components/sync/SyncLibraryBanner';
import {useLibraryWorks} from '../../components/works/useLibraryWorks';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import {ADD_BUTTON_CLEARANCE_PT, AddButton} from './AddButton';
import {EmptyCollection} from './EmptyCollection';
import {EmptyLibrary} from './EmptyLibrary';
import {LibraryFilters} from './LibraryFilters';
import {LibraryHeader} from './LibraryHeader';
import {LibraryPlaceholder} from './LibraryPlaceholder';
import {SelectionActions} from './SelectionActions';
import {SelectionHeader} from './SelectionHeader';
import {useLibraryQuery} from './useLibraryQuery';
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
  const libraryQuery = useLibraryQuery(fixedCollectionId);
  const {query, enteredQuery, changeQuery, hasFilter, hasSearch} = libraryQuery;
  const works = useLibraryWorks(query);
  const selection = useSelection();
  const {selectedIds, toggleWork, startSelection, endSelection} = selection;
  const openWork = useCallback(
    (workId: string) => openScreen('WorkDetail', {workId}),
    [openScreen],
  );

  const isWholeLibrary = fixedCollectionId === null;
  const hasNoWorks = works.state === 'empty' && !hasFilter && !hasSearch;
  const hasAddButton = !hasNoWorks && !selectedIds;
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
            works={works}
            selection={selection}
            closeLabel={formatMessage(commonMessages.done)}
            onClose={endSelection}
          />
        ) : (
          <LibraryHeader
            fixedCollectionId={fixedCollectionId}
            sort={query.sort}
            hasWorks={!hasNoWorks}
            onStartSelection={startSelection}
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
          <>
            <ScreenTitle title={title} detail={countText} />
            {isWholeLibrary && <PendingCapturesBanner />}
            {isWholeLibrary && <SyncLibraryBanner />}
            {!hasNoWorks && (
              <LibraryFilters
                query={enteredQuery}
                hasCollectionFilter={isWholeLibrary}
                onChange={changeQuery}
              />
            )}
          </>
        }
        placeholder={
          <LibraryPlaceholder works={works} libraryQuery={libraryQuery}>
            {isWholeLibrary ? (
              <EmptyLibrary />
            ) : (
              <EmptyCollection collectionId={fixedCollectionId} />
            )}
          </LibraryPlaceholder>
        }
      />
      {hasAddButton && <AddButton collectionId={fixedCollectionId} />}
    </Screen>
  );
}
