import {useIntl} from 'react-intl';
import {
  distortsImage,
  swapToFit,
  type DimensionChange,
} from '../../catalog/works/dimensionChanges';
import type {WorksEdit} from '../../catalog/works/editWorks';
import {reportProgress, TaskCancelledError} from '../../services/task';
import {useStoreDispatch} from '../../store/hooks';
import {useApplyDimensionsMutation} from '../../store/imageVersions';
import {updateSettings} from '../../store/settings';
import {
  useEditWorksMutation,
  usePlanDimensionChangesMutation,
} from '../../store/works';
import {useShowSheet} from '../sheets/SheetHost';
import {useRunWithProgress} from '../sheets/useRunWithProgress';
import {useToasts} from '../toasts/useToasts';
import {messages} from './messages';
import {MismatchDialog, type MismatchChoice} from './MismatchDialog';

/**
 * Returns a function that saves an edit and renders the images to any new dimensions, after
 * asking if those would distort one. It resolves with whether the form can close, and rejects
 * if nothing could be saved.
 */
export function useSaveWorks(): (edit: WorksEdit) => Promise<boolean> {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const showSheet = useShowSheet();
  const runWithProgress = useRunWithProgress();
  const {showError} = useToasts();
  const [planDimensionChanges] = usePlanDimensionChangesMutation();
  const [editWorks] = useEditWorksMutation();
  const [applyDimensions] = useApplyDimensionsMutation();

  async function resolveMismatches(
    changes: DimensionChange[],
  ): Promise<MismatchChoice | undefined> {
    if (!changes.some(distortsImage)) {
      return 'apply';
    }
    return showSheet<MismatchChoice>(closeSheet => (
      <MismatchDialog changes={changes} onClose={closeSheet} />
    ));
  }

  /** Resolves with false after a failure that is worth another Save. */
  async function renderImages(changes: DimensionChange[]): Promise<boolean> {
    const title = formatMessage(messages.rendering, {count: changes.length});
    try {
      await runWithProgress(title, async control => {
        for (const [index, {workId}] of changes.entries()) {
          await reportProgress(control, index, changes.length);
          await applyDimensions({workId, signal: control.signal}).unwrap();
        }
      });
      return true;
    } catch (error) {
      showError(error, formatMessage(messages.renderFailed));
      return error instanceof TaskCancelledError;
    }
  }

  return async edit => {
    const plannedChanges = await planDimensionChanges(edit).unwrap();
    const choice = await resolveMismatches(plannedChanges);
    if (choice === undefined) {
      return false;
    }
    const changes =
      choice === 'swap' ? plannedChanges.map(swapToFit) : plannedChanges;
    await editWorks({
      ...edit,
      fieldsByWorkId: Object.fromEntries(
        changes.map(({workId, dimensions}) => [workId, dimensions]),
      ),
    }).unwrap();
    if (edit.fields?.currency) {
      dispatch(updateSettings({lastCurrency: edit.fields.currency}));
    }

    const changesToRender = changes.filter(({fit}) =>
      choice === 'apply' ? fit !== 'exact' : fit === 'close',
    );
    return changesToRender.length === 0 || renderImages(changesToRender);
  };
}
