import {useIntl} from 'react-intl';
import type {DimensionChange} from '../../catalog/works/dimensionChanges';
import {commonMessages} from '../../i18n/commonMessages';
import {describeError} from '../../i18n/describeError';
import {reportProgress, TaskCancelledError} from '../../services/task';
import {useApplyDimensionsMutation} from '../../store/imageVersions';
import {useDialogs} from '../sheets/useDialogs';
import {useRunWithProgress} from '../sheets/useRunWithProgress';
import {messages} from './messages';

/** Returns a function that renders the images for saved changes. It shows progress, and offers a retry after a failure. */
export function useRenderToDimensions(): (
  changes: DimensionChange[],
) => Promise<void> {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {confirmAction} = useDialogs();
  const runWithProgress = useRunWithProgress();
  const [applyDimensions] = useApplyDimensionsMutation();

  function confirmRetry(error: unknown): Promise<boolean> {
    return confirmAction({
      title: formatMessage(messages.renderFailed),
      description: describeError(intl, error),
      confirmLabel: formatMessage(commonMessages.retry),
      cancelLabel: formatMessage(messages.skipRendering),
    });
  }

  return async function renderImages(changes): Promise<void> {
    const title = formatMessage(messages.rendering, {count: changes.length});
    try {
      await runWithProgress(title, async control => {
        const {signal} = control;
        for (const [index, {workId, keepsProportions}] of changes.entries()) {
          await reportProgress(control, index, changes.length);
          await applyDimensions({workId, keepsProportions, signal}).unwrap();
        }
      });
    } catch (error) {
      const isCancelled = error instanceof TaskCancelledError;
      if (!isCancelled && (await confirmRetry(error))) {
        await renderImages(changes);
      }
    }
  };
}
