import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {TrashTile} from '../../catalog/trash/trash';
import {Header} from '../../components/Header';
import {ScreenList} from '../../components/lists/ScreenList';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {useDialogs} from '../../components/sheets/useDialogs';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {Skeleton} from '../../components/states/Skeleton';
import {TextButton} from '../../components/TextButton';
import {useToasts} from '../../components/toasts/useToasts';
import {useRestoreWork} from '../../components/works/useRestoreWork';
import {useListTrashQuery, usePurgeWorksMutation} from '../../store/trash';
import {messages} from './messages';
import {TrashRow} from './TrashRow';

export function Trash(): ReactElement {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();
  const {showToast, showError} = useToasts();
  const {data: tiles = [], isLoading, isError, refetch} = useListTrashQuery();
  const [purgeWorks, purge] = usePurgeWorksMutation();
  const restoreWork = useRestoreWork();

  async function restoreTile({id, title}: TrashTile): Promise<void> {
    if (await restoreWork(id).catch(showError)) {
      showToast({
        tone: 'success',
        message: formatMessage(messages.restored, {title}),
      });
    }
  }

  async function purgeTiles(purgedTiles: TrashTile[]): Promise<void> {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.purgeTitle, {
        count: purgedTiles.length,
        title: purgedTiles[0].title,
      }),
      description: formatMessage(messages.purgeDescription),
      confirmLabel: formatMessage(messages.purge),
      isDestructive: true,
    });
    if (isConfirmed) {
      await purgeWorks(purgedTiles.map(({id}) => id))
        .unwrap()
        .catch(showError);
    }
  }

  function renderPlaceholder(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={refetch} />;
    }
    if (isLoading) {
      return <Skeleton heights={[76, 76, 76]} />;
    }
    return (
      <EmptyState
        title={formatMessage(messages.emptyTitle)}
        description={formatMessage(messages.emptyDescription)}
      />
    );
  }

  const hasWorks = tiles.length > 0;
  return (
    <Screen
      layout="list"
      header={
        <Header
          trailing={
            hasWorks && (
              <TextButton
                label={formatMessage(messages.emptyTrash)}
                color="danger"
                isDisabled={purge.isLoading}
                onPress={() => purgeTiles(tiles)}
              />
            )
          }
        />
      }>
      <ScreenList
        data={tiles}
        renderItem={({item}) => (
          <TrashRow
            tile={item}
            onRestore={() => restoreTile(item)}
            onPurge={() => purgeTiles([item])}
          />
        )}
        ListHeaderComponent={
          <ScreenTitle
            title={formatMessage(messages.title)}
            description={
              hasWorks ? formatMessage(messages.description) : undefined
            }
          />
        }
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
}
