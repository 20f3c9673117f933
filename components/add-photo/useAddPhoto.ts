import {useIntl} from 'react-intl';
import type {CaptureTarget} from '../../catalog/captures/pendingCaptures';
import {useServices} from '../../helpers/useServices';
import {useNavigation} from '../../navigation/useNavigation';
import {useImportPhotosMutation} from '../../store/pendingCaptures';
import {useDialogs} from '../sheets/useDialogs';
import {messages} from './messages';

interface PhotoSources {
  openCamera(target: CaptureTarget): Promise<void>;
  /** Opens the system picker, stores the photos and opens Correct. */
  importPhotos(target: CaptureTarget): Promise<void>;
  /** Offers both sources in a sheet. */
  chooseSource(title: string, target: CaptureTarget): Promise<void>;
}

/** iOS loads all selected photos at once. */
const SELECTION_LIMIT = 50;

export function useAddPhoto(): PhotoSources {
  const {formatMessage} = useIntl();
  const {chooseOption} = useDialogs();
  const {openScreen} = useNavigation();
  const {photoPicker} = useServices();
  const [storePhotos] = useImportPhotosMutation();

  function openCamera(target: CaptureTarget): Promise<void> {
    return openScreen('Capture', {target});
  }

  async function importPhotos(target: CaptureTarget): Promise<void> {
    const result = await photoPicker.pickPhotos(SELECTION_LIMIT);
    if (result.status === 'picked') {
      const {captures} = await storePhotos({
        photos: result.photos,
        target,
      }).unwrap();
      await openScreen('Correct', {
        mode: 'save',
        pendingCaptureIds: captures.map(({id}) => id),
      });
    }
  }

  async function chooseSource(
    title: string,
    target: CaptureTarget,
  ): Promise<void> {
    const openSource = await chooseOption({
      title,
      options: [
        {
          value: openCamera,
          icon: 'camera',
          label: formatMessage(messages.capture),
          description: formatMessage(messages.captureDescription),
        },
        {
          value: importPhotos,
          icon: 'image',
          label: formatMessage(messages.import),
          description: formatMessage(messages.importDescription),
        },
      ],
    });
    await openSource?.(target);
  }

  return {openCamera, importPhotos, chooseSource};
}
