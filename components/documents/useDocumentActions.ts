import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {
  useDeleteDocumentMutation,
  useShareDocumentMutation,
} from '../../store/documents';
import type {SavedDocument} from '../../studio/documents/savedDocuments';
import {useDialogs} from '../sheets/useDialogs';
import {useToasts} from '../toasts/useToasts';
import {messages} from './messages';

interface DocumentActions {
  shareDocument(savedDocument: SavedDocument): Promise<void>;
  /** Asks first. Resolves with whether the document was deleted. */
  deleteDocument(savedDocument: SavedDocument): Promise<boolean>;
}

/** Neither action needs Studio. Each shows its own failure. */
export function useDocumentActions(): DocumentActions {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();
  const {showToast, showError} = useToasts();
  const [startSharing] = useShareDocumentMutation();
  const [startDeletion] = useDeleteDocumentMutation();

  async function shareDocument({id}: SavedDocument): Promise<void> {
    const {error} = await startSharing(id);
    if (error) {
      showError(error, formatMessage(messages.shareFailed));
    }
  }

  async function deleteDocument({id, serial}: SavedDocument): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: formatMessage(
        serial ? messages.deleteCertificateTitle : messages.deleteTitle,
      ),
      description: formatMessage(
        serial
          ? messages.deleteCertificateDescription
          : messages.deleteDescription,
        {serial},
      ),
      confirmLabel: formatMessage(commonMessages.delete),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    const {error} = await startDeletion(id);
    if (error) {
      showError(error);
      return false;
    }
    showToast({tone: 'success', message: formatMessage(messages.deleted)});
    return true;
  }

  return {shareDocument, deleteDocument};
}
