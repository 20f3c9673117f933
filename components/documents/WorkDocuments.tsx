import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {useListDocumentsQuery} from '../../store/documents';
import {Banner} from '../Banner';
import {ListGroup} from '../lists/ListGroup';
import {messages} from './messages';
import {SavedDocumentRow} from './SavedDocumentRow';

/** Lists the saved documents that show a work. It renders nothing while there are none. */
export function WorkDocuments({workId}: {workId: string}): ReactElement | null {
  const {formatMessage} = useIntl();
  const {
    data: documents = [],
    isError,
    refetch,
  } = useListDocumentsQuery({workId});

  if (isError) {
    return (
      <Banner
        icon="warning"
        iconColor="warning"
        title={formatMessage(messages.loadFailed)}
        action={{label: formatMessage(commonMessages.retry), onPress: refetch}}
      />
    );
  }
  if (documents.length === 0) {
    return null;
  }
  return (
    <ListGroup title={formatMessage(messages.sectionTitle)}>
      {documents.map(savedDocument => (
        <SavedDocumentRow
          key={savedDocument.id}
          savedDocument={savedDocument}
          isOnWork
        />
      ))}
    </ListGroup>
  );
}
