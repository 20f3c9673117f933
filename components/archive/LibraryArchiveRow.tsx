import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useAbortableTask} from '../../helpers/useAbortableTask';
import {useServices} from '../../helpers/useServices';
import {commonMessages} from '../../i18n/commonMessages';
import {TaskCancelledError, type TaskProgress} from '../../services/task';
import {useExportLibraryMutation} from '../../store/archive';
import {RowContent} from '../lists/RowContent';
import {StudioRow} from '../studio/StudioRow';
import {TaskProgressBar} from '../TaskProgressBar';
import {TextButton} from '../TextButton';
import {useToasts} from '../toasts/useToasts';
import {describeArchiveError} from './describeArchiveError';
import {messages} from './messages';

/** A list row that exports the library and shows the progress. Leaving the screen cancels the export. */
export function LibraryArchiveRow(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {shareSheet} = useServices();
  const {showError, showToast} = useToasts();
  const [exportLibrary] = useExportLibraryMutation();
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const {createSignal, abortTask} = useAbortableTask();
  const title = formatMessage(messages.title);

  function createArchive(): Promise<string> {
    setProgress({completedCount: 0, totalCount: 0});
    return exportLibrary({signal: createSignal(), onProgress: setProgress})
      .unwrap()
      .finally(() => setProgress(null));
  }

  async function shareLibrary(): Promise<void> {
    try {
      await shareSheet.shareFiles([await createArchive()]);
    } catch (error) {
      if (error instanceof TaskCancelledError) {
        // A user who left the screen would otherwise keep waiting for the ZIP.
        showToast({tone: 'info', message: formatMessage(messages.cancelled)});
      } else {
        showError(
          error,
          describeArchiveError(intl, error) ??
            formatMessage(messages.exportFailed),
        );
      }
    }
  }

  function describeProgress({
    completedCount,
    totalCount,
  }: TaskProgress): string {
    if (completedCount < totalCount) {
      return formatMessage(messages.packing, {
        workNumber: completedCount + 1,
        totalCount,
      });
    }
    return formatMessage(
      totalCount === 0 ? messages.preparing : messages.finishing,
    );
  }

  if (!progress) {
    return <StudioRow icon="archive" title={title} onPress={shareLibrary} />;
  }
  return (
    <RowContent
      icon="archive"
      title={title}
      description={describeProgress(progress)}
      trailing={
        <TextButton
          label={formatMessage(commonMessages.cancel)}
          align="right"
          onPress={abortTask}
        />
      }>
      <TaskProgressBar accessibilityLabel={title} progress={progress} />
    </RowContent>
  );
}
