import {useIntl} from 'react-intl';
import {useCreateDocumentMutation} from '../../store/documents';
import type {DocumentRequest} from '../../studio/documents/DocumentRequest';
import {useRunWithProgress} from '../sheets/useRunWithProgress';
import {useToasts} from '../toasts/useToasts';
import {messages} from './messages';

/** Returns a function that creates a document behind a progress sheet. It resolves with the ID, or null after a failure or Cancel. */
export function useCreateDocument(): (
  request: DocumentRequest,
) => Promise<string | null> {
  const {formatMessage} = useIntl();
  const {showError} = useToasts();
  const runWithProgress = useRunWithProgress();
  const [createDocument] = useCreateDocumentMutation();

  return async request => {
    try {
      return await runWithProgress(formatMessage(messages.creating), control =>
        createDocument({request, control}).unwrap(),
      );
    } catch (error) {
      showError(error, formatMessage(messages.createFailed));
      return null;
    }
  };
}
