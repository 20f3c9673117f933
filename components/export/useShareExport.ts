import {useIntl} from 'react-intl';
import {MissingImageError, SizeCapExceededError} from '../../exporting/errors';
import {BYTES_PER_MB} from '../../exporting/submission/submissionSettings';
import {useServices} from '../../helpers/useServices';
import type {TaskControl} from '../../services/task';
import {useRunWithProgress} from '../sheets/useRunWithProgress';
import {useToasts} from '../toasts/useToasts';
import {exportMessages} from './messages';

type WriteFiles = (control: TaskControl) => Promise<string[]>;

/** Returns a function that runs an export with progress and Cancel, and then opens the share sheet. */
export function useShareExport(): (writeFiles: WriteFiles) => Promise<void> {
  const {formatMessage} = useIntl();
  const {shareSheet} = useServices();
  const runWithProgress = useRunWithProgress();
  const {showError} = useToasts();

  function describeFailure(error: unknown): string {
    if (error instanceof SizeCapExceededError) {
      return formatMessage(exportMessages.sizeCapExceeded, {
        title: error.workTitle,
        sizeMb: Math.ceil((100 * error.smallestSizeBytes) / BYTES_PER_MB) / 100,
      });
    }
    if (error instanceof MissingImageError) {
      return formatMessage(exportMessages.missingImage, {
        title: error.workTitle,
      });
    }
    return formatMessage(exportMessages.failed);
  }

  return async writeFiles => {
    try {
      const paths = await runWithProgress(
        formatMessage(exportMessages.preparing),
        writeFiles,
      );
      await shareSheet.shareFiles(paths);
    } catch (error) {
      showError(error, describeFailure(error));
    }
  };
}
