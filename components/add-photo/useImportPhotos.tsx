import {useIntl} from 'react-intl';
import type {ImportResult} from '../../catalog/captures/importPhotos';
import type {CaptureTarget} from '../../catalog/captures/pendingCaptures';
import {useNavigation} from '../../navigation/useNavigation';
import type {PickedPhoto} from '../../services/PhotoPicker';
import {reportProgress, TaskCancelledError} from '../../services/task';
import {useImportPhotosMutation} from '../../store/pendingCaptures';
import {useShowSheet} from '../sheets/SheetHost';
import {useRunWithProgress} from '../sheets/useRunWithProgress';
import {useToasts} from '../toasts/useToasts';
import {ImportFailuresDialog} from './ImportFailuresDialog';
import {messages} from './messages';
import {usePickPhotos} from './usePickPhotos';

/** iOS loads all selected photos at once. */
const SELECTION_LIMIT = 50;

/** Returns a function that opens the system picker, stores the photos and opens Correct. */
export function useImportPhotos(): (target: CaptureTarget) => Promise<void> {
  const {formatMessage} = useIntl();
  const {presentation, openScreen, replaceScreen} = useNavigation();
  const {showToast, showError} = useToasts();
  const showSheet = useShowSheet();
  const runWithProgress = useRunWithProgress();
  const pickPhotos = usePickPhotos();
  const [importPhotos] = useImportPhotosMutation();
  // Correct replaces a modal such as Capture, so that saving does not return to the camera.
  const showScreen = presentation === 'modal' ? replaceScreen : openScreen;

  function storePhotos(
    photos: PickedPhoto[],
    target: CaptureTarget,
  ): Promise<ImportResult> {
    const count = photos.length;
    return runWithProgress(
      formatMessage(messages.importing, {count}),
      async control => {
        const result = await importPhotos({
          photos,
          target,
          ...control,
        }).unwrap();
        // Throws if Cancel was pressed during the last photo.
        await reportProgress(control, count, count);
        return result;
      },
    );
  }

  return async target => {
    const photos = await pickPhotos(SELECTION_LIMIT);
    if (photos.length === 0) {
      return;
    }
    try {
      const result = await storePhotos(photos, target);
      if (result.failures.length > 0) {
        await showSheet(closeSheet => (
          <ImportFailuresDialog result={result} onClose={closeSheet} />
        ));
      }
      if (result.captures.length > 0) {
        await showScreen('Correct', {
          mode: 'save',
          pendingCaptureIds: result.captures.map(({id}) => id),
        });
      }
    } catch (error) {
      if (error instanceof TaskCancelledError) {
        showToast({
          tone: 'info',
          message: formatMessage(messages.importStopped),
        });
      } else {
        showError(error);
      }
    }
  };
}
