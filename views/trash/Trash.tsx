import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {TrashTile} from '../../catalog/trash/trash';
import {Header} from '../../components/Header';
import {ScreenList} from '../../components/lists/ScreenList';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {Skeleton} from '../../components/states/Skeleton';
import {TextButton} from '../../components/TextButton';
import {useToasts} from '../../components/toasts/useToasts';
import {useRestoreWork} from '../../components/works/useRestoreWork';
import {useListTrashQuery} from '../../store/trash';
import {messages} from './messages';
import {TrashRow} from './TrashRow';
import {usePurgeWorks} from './usePurgeWorks';

export function Trash(): ReactElement {
  const {formatMessage} = useIntl();
  const {showToast, showError} = useToasts();
  const {data: tiles = [], isLoading, isError, refetch} = useListTrashQuery();
  const purgeWorks = usePurgeWorks();
  const restoreWork = useRestoreWork();

  async function restoreTile({id, title}: TrashTile): Promise<void> {
    if (await restoreWork(id).catch(showError)) {
      showToast({
        tone: 'success',
        message: formatMessage(messages.restored, {title}),
      });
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
                onPress={() => purgeWorks(tiles)}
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
            onPurge={() => purgeWorks([item])}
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
