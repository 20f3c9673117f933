import {useIntl} from 'react-intl';
import {useServices} from '../../helpers/useServices';
import {commonMessages} from '../../i18n/commonMessages';
import type {PickedPhoto} from '../../services/PhotoPicker';
import {useDialogs} from '../sheets/useDialogs';
import {useToasts} from '../toasts/useToasts';
import {messages} from './messages';

/** Returns a function that opens the system picker. It explains denied access or a failure to the user, and then resolves with no photos. */
export function usePickPhotos(): (
  selectionLimit: number,
) => Promise<PickedPhoto[]> {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();
  const {showError} = useToasts();
  const {permissions, photoPicker} = useServices();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.deniedTitle),
      description: formatMessage(messages.deniedDescription),
      confirmLabel: formatMessage(commonMessages.openSettings),
    });
    if (isConfirmed) {
      await permissions.openSettings().catch(showError);
    }
  }

  return async selectionLimit => {
    try {
      const result = await photoPicker.pickPhotos(selectionLimit);
      if (result.status === 'denied') {
        await offerSettings();
      }
      return result.status === 'picked' ? result.photos : [];
    } catch (error) {
      showError(error, formatMessage(messages.pickerFailed));
      return [];
    }
  };
}
