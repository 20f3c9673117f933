import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {WorkQuery} from '../../catalog/library/listWorks';
import type {WorkTile} from '../../catalog/library/workTiles';
import {documentKindMessages} from '../../components/documents/messages';
import {Header} from '../../components/Header';
import {Divider} from '../../components/lists/Divider';
import {ScreenList} from '../../components/lists/ScreenList';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {SearchField} from '../../components/SearchField';
import {TextButton} from '../../components/TextButton';
import {useToasts} from '../../components/toasts/useToasts';
import {useLibraryWorks} from '../../components/works/useLibraryWorks';
import {useDebouncedValue} from '../../helpers/useDebouncedValue';
import {commonMessages} from '../../i18n/commonMessages';
import {useBackButton} from '../../navigation/useBackButton';
import {useListWorkIdsMutation} from '../../store/works';
import {MAX_DOCUMENT_WORK_COUNT} from '../../studio/documents/DocumentRequest';
import type {DocumentKind} from '../../studio/documents/types';
import {ChooserPlaceholder} from './ChooserPlaceholder';
import {CollectionChips} from './CollectionChips';
import {messages} from './messages';
import {SelectionFooter} from './SelectionFooter';
import {WorkOption} from './WorkOption';

interface WorkChooserProps {
  kind: DocumentKind;
  initialWorkIds: string[];
  /** Receives the IDs in the order of selection. */
  onChoose: (workIds: string[]) => void;
  onCancel: () => void;
}

/** A searchable list of the library, for choosing the work or works of a document. */
export function WorkChooser({
  kind,
  initialWorkIds,
  onChoose,
  onCancel,
}: WorkChooserProps): ReactElement {
  const {formatMessage} = useIntl();
  const {showError} = useToasts();
  const [selectedIds, setSelectedIds] = useState(initialWorkIds);
  const [search, setSearch] = useState('');
  const [collectionId, setCollectionId] = useState<string>();
  const query: WorkQuery = {
    sort: 'updated',
    search: useDebouncedValue(search),
    collectionId,
  };
  const {state, tiles, loadNextPage, reloadWorks} = useLibraryWorks(query);
  const [listWorkIds] = useListWorkIdsMutation();
  const allowsMultiple =
    kind === 'booklet' || kind === 'labels' || initialWorkIds.length > 1;
  const isFiltered = Boolean(query.search || collectionId);
  const isLibraryEmpty = state === 'empty' && !isFiltered;
  const kindName = formatMessage(documentKindMessages[kind]);
  useBackButton(onCancel);

  function toggleWork(workId: string): void {
    setSelectedIds(ids =>
      ids.includes(workId) ? ids.filter(id => id !== workId) : [...ids, workId],
    );
  }

  const isAllSelected = tiles.every(({id}) => selectedIds.includes(id));

  async function toggleAll(): Promise<void> {
    const matchingIds = new Set(await listWorkIds(query).unwrap());
    setSelectedIds(ids =>
      isAllSelected
        ? ids.filter(id => !matchingIds.has(id))
        : [...new Set([...ids, ...matchingIds])],
    );
  }

  function clearFilters(): void {
    setSearch('');
    setCollectionId(undefined);
  }

  function renderWork(tile: WorkTile): ReactElement {
    return allowsMultiple ? (
      <WorkOption
        tile={tile}
        isChecked={selectedIds.includes(tile.id)}
        onPress={() => toggleWork(tile.id)}
      />
    ) : (
      <WorkOption tile={tile} onPress={() => onChoose([tile.id])} />
    );
  }

  return (
    <Screen
      layout="list"
      header={
        <Header
          leading={
            <TextButton
              label={formatMessage(commonMessages.cancel)}
              color="text"
              align="left"
              onPress={onCancel}
            />
          }
          trailing={
            allowsMultiple &&
            tiles.length > 0 && (
              <TextButton
                label={formatMessage(
                  isAllSelected ? messages.deselectAll : messages.selectAll,
                )}
                onPress={() => toggleAll().catch(showError)}
              />
            )
          }
        />
      }
      footer={
        allowsMultiple &&
        selectedIds.length > 0 && (
          <SelectionFooter
            count={selectedIds.length}
            onContinue={() => onChoose(selectedIds)}
          />
        )
      }>
      <ScreenList
        data={tiles}
        extraData={selectedIds}
        renderItem={({item}) => renderWork(item)}
        onEndReached={loadNextPage}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <ScreenTitle
              title={formatMessage(
                allowsMultiple ? messages.chooseWorks : messages.chooseWork,
              )}
              description={
                allowsMultiple
                  ? formatMessage(messages.limit, {
                      kindName,
                      max: MAX_DOCUMENT_WORK_COUNT,
                    })
                  : kindName
              }
            />
            {!isLibraryEmpty && (
              <>
                <SearchField
                  placeholder={formatMessage(messages.search)}
                  value={search}
                  onChangeText={setSearch}
                />
                <CollectionChips
                  collectionId={collectionId}
                  onChange={setCollectionId}
                />
              </>
            )}
          </>
        }
        ListEmptyComponent={
          <ChooserPlaceholder
            state={state}
            isFiltered={isFiltered}
            onRetry={reloadWorks}
            onClearFilters={clearFilters}
          />
        }
      />
    </Screen>
  );
}
