import {
  distortsImage,
  resolveMismatch,
  type DimensionChange,
  type MismatchChoice,
} from '../../catalog/works/dimensionChanges';
import type {WorksEdit} from '../../catalog/works/editWorks';
import {useStoreDispatch} from '../../store/hooks';
import {updateSettings} from '../../store/settings';
import {
  useEditWorksMutation,
  usePlanDimensionChangesMutation,
} from '../../store/works';
import {useShowSheet} from '../sheets/SheetHost';
import {MismatchDialog} from './MismatchDialog';
import {useRenderToDimensions} from './useRenderToDimensions';

/**
 * Returns a function that saves an edit and renders the images to any new dimensions, after asking
 * if those would distort one. It resolves with false if the user returns to the form instead.
 */
export function useSaveWorks(): (edit: WorksEdit) => Promise<boolean> {
  const dispatch = useStoreDispatch();
  const showSheet = useShowSheet();
  const renderToDimensions = useRenderToDimensions();
  const [planDimensionChanges] = usePlanDimensionChangesMutation();
  const [editWorks] = useEditWorksMutation();

  async function confirmDimensionChanges(
    edit: WorksEdit,
  ): Promise<DimensionChange[] | undefined> {
    const changes = await planDimensionChanges(edit).unwrap();
    if (!changes.some(distortsImage)) {
      return changes;
    }
    const choice = await showSheet<MismatchChoice>(closeSheet => (
      <MismatchDialog changes={changes} onClose={closeSheet} />
    ));
    return choice && changes.map(change => resolveMismatch(change, choice));
  }

  return async edit => {
    const changes = await confirmDimensionChanges(edit);
    if (!changes) {
      return false;
    }
    await editWorks({
      ...edit,
      fieldsByWorkId: Object.fromEntries(
        changes.map(({workId, dimensions}) => [workId, dimensions]),
      ),
    }).unwrap();
    if (edit.fields?.currency) {
      dispatch(updateSettings({lastCurrency: edit.fields.currency}));
    }
    const changesToRender = changes.filter(({fit}) => fit !== 'exact');
    if (changesToRender.length > 0) {
      await renderToDimensions(changesToRender);
    }
    return true;
  };
}
