import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {WorkQuery} from '../../catalog/library/listWorks';
import type {WorkTile} from '../../catalog/library/workTiles';
import {documentKindMessages} from '../../components/documents/messages';
import {Header} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {Divider} from '../../components/lists/Divider';
import {ScreenList} from '../../components/lists/ScreenList';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {SearchField} from '../../components/SearchField';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {NoMatches} from '../../components/states/NoMatches';
import {Skeleton} from '../../components/states/Skeleton';
import {WorkSummary} from '../../components/works/WorkSummary';
import {TextButton} from '../../components/TextButton';
import {useToasts} from '../../components/toasts/useToasts';
import {Touchable} from '../../components/Touchable';
import {useLibraryWorks} from '../../components/works/useLibraryWorks';
import {useDebouncedValue} from '../../helpers/useDebouncedValue';
import {commonMessages} from '../../i18n/commonMessages';
import {useBackButton} from '../../navigation/useBackButton';
import {useListWorkIdsMutation} from '../../store/works';
import {MAX_DOCUMENT_WORK_COUNT} from '../../studio/documents/DocumentRequest';
import type {DocumentKind} from '../../studio/documents/types';
import {CheckMark} from './CheckMark';
import {CollectionChips} from './CollectionChips';
import {messages} from './messages';
import {SelectionFooter} from './SelectionFooter';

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

  function renderPlaceholder(): ReactElement {
    if (state === 'error') {
      return <ErrorState onRetry={reloadWorks} />;
    }
    if (state === 'loading') {
      return <Skeleton heights={[56, 56, 56, 56]} />;
    }
    if (query.search || collectionId) {
      return (
        <NoMatches
          description={formatMessage(messages.noMatches)}
          clearLabel={formatMessage(messages.showAll)}
          onClear={clearFilters}
        />
      );
    }
    return (
      <EmptyState
        title={formatMessage(messages.noWorksTitle)}
        description={formatMessage(messages.noWorksDescription)}
      />
    );
  }

  function renderWork({
    id,
    title,
    artist,
    year,
    inventoryNumber,
    thumbnail,
  }: WorkTile): ReactElement {
    const isSelected = selectedIds.includes(id);
    const summary = {
      image: thumbnail,
      title,
      details: [year, inventoryNumber ?? artist],
    };
    return allowsMultiple ? (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => toggleWork(id)}>
        <WorkSummary
          {...summary}
          trailing={<CheckMark isChecked={isSelected} />}
        />
      </Touchable>
    ) : (
      <Touchable onPress={() => onChoose([id])}>
        <WorkSummary
          {...summary}
          trailing={<Icon name="next" size={16} color="textSecondary" />}
        />
      </Touchable>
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
        allowsMultiple && (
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
        }
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
}
