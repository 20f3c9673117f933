import {useIntl} from 'react-intl';
import {useNavigation} from '../../navigation/useNavigation';
import {useCreateDocumentMutation} from '../../store/documents';
import type {DocumentRequest} from '../../studio/documents/DocumentRequest';
import {useRunWithProgress} from '../sheets/useRunWithProgress';
import {useStudioGate} from '../studio/useStudioGate';
import {useToasts} from '../toasts/useToasts';
import {messages} from './messages';

/** Returns a function that creates a document behind a progress sheet, and opens it in place of this screen. */
export function useCreateDocument(): (
  request: DocumentRequest,
) => Promise<void> {
  const {formatMessage} = useIntl();
  const {replaceScreen} = useNavigation();
  const {showError} = useToasts();
  const runWithProgress = useRunWithProgress();
  const runWithStudio = useStudioGate();
  const [createDocument] = useCreateDocumentMutation();

  async function createAndOpenDocument(
    request: DocumentRequest,
  ): Promise<void> {
    const {data: documentId, error} = await runWithProgress(
      formatMessage(messages.creating),
      control => createDocument({request, control}),
    );
    if (documentId) {
      await replaceScreen('DocumentViewer', {documentId});
    } else {
      showError(error, formatMessage(messages.createFailed));
    }
  }

  // The subscription can expire while a form is open.
  return request => runWithStudio(() => createAndOpenDocument(request));
}
