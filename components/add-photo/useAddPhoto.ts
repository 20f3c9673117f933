import {useIntl} from 'react-intl';
import type {CaptureTarget} from '../../catalog/captures/pendingCaptures';
import {useNavigation} from '../../navigation/useNavigation';
import {useDialogs} from '../sheets/useDialogs';
import {messages} from './messages';
import {useImportPhotos} from './useImportPhotos';

interface PhotoSources {
  openCamera(target: CaptureTarget): Promise<void>;
  /** Opens the system picker, stores the photos and opens Correct. */
  importPhotos(target: CaptureTarget): Promise<void>;
  /** Offers both sources in a sheet. */
  chooseSource(title: string, target: CaptureTarget): Promise<void>;
}

export function useAddPhoto(): PhotoSources {
  const {formatMessage} = useIntl();
  const {chooseOption} = useDialogs();
  const {openScreen} = useNavigation();
  const importPhotos = useImportPhotos();

  function openCamera(target: CaptureTarget): Promise<void> {
    return openScreen('Capture', {target});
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
