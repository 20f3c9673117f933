import {useIntl} from 'react-intl';
import type {TrashTile} from '../../catalog/trash/trash';
import {useDialogs} from '../../components/sheets/useDialogs';
import {useRunWithProgress} from '../../components/sheets/useRunWithProgress';
import {useToasts} from '../../components/toasts/useToasts';
import {reportProgress, type TaskControl} from '../../services/task';
import {usePurgeWorksMutation} from '../../store/trash';
import {messages} from './messages';

const WORKS_PER_TRANSACTION = 100;

/** Returns a function that asks, and then deletes trashed works permanently behind a progress sheet. */
export function usePurgeWorks(): (tiles: TrashTile[]) => Promise<void> {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();
  const {showError} = useToasts();
  const runWithProgress = useRunWithProgress();
  const [purgeWorks] = usePurgeWorksMutation();

  async function purgeInBatches(
    workIds: string[],
    control: TaskControl,
  ): Promise<void> {
    for (
      let index = 0;
      index < workIds.length;
      index += WORKS_PER_TRANSACTION
    ) {
      await reportProgress(control, index, workIds.length);
      await purgeWorks(
        workIds.slice(index, index + WORKS_PER_TRANSACTION),
      ).unwrap();
    }
  }

  return async tiles => {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.purgeTitle, {
        count: tiles.length,
        title: tiles[0].title,
      }),
      description: formatMessage(messages.purgeDescription),
      confirmLabel: formatMessage(messages.purge),
      isDestructive: true,
    });
    if (isConfirmed) {
      const workIds = tiles.map(({id}) => id);
      await runWithProgress(formatMessage(messages.purging), control =>
        purgeInBatches(workIds, control),
      ).catch(showError);
    }
  };
}
