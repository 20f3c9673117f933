import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {DocumentKindRow} from '../../components/documents/DocumentKindRow';
import {PaperControl} from '../../components/documents/PaperControl';
import {useCreateDocument} from '../../components/documents/useCreateDocument';
import {useDocumentDefaults} from '../../components/documents/useDocumentDefaults';
import {ListGroup} from '../../components/lists/ListGroup';
import {SheetTitle} from '../../components/sheets/SheetTitle';
import type {RouteParams} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useListDocumentsQuery} from '../../store/documents';
import {useFindWorkDetailsQuery} from '../../store/works';
import type {DocumentKind} from '../../studio/documents/types';
import {messages} from './messages';

const SINGLE_WORK_KINDS: DocumentKind[] = [
  'passport',
  'specSheet',
  'certificate',
  'labels',
];
const SELECTION_KINDS: DocumentKind[] = [
  'booklet',
  'labels',
  'passport',
  'specSheet',
];

/** Offers the documents that can be made from one work or from a selection. */
export function DocumentsSheet({
  workIds,
}: RouteParams['Documents']): ReactElement {
  const {formatMessage} = useIntl();
  const {replaceScreen} = useNavigation();
  const [{paper}] = useDocumentDefaults();
  const createDocument = useCreateDocument();
  const [workId] = workIds;
  const isSelection = workIds.length > 1;
  const detailsQuery = useFindWorkDetailsQuery(workId);
  const documentsQuery = useListDocumentsQuery({workId});

  // A first certificate for a work that names its artist leaves nothing to ask.
  const isReadyToCertify =
    Boolean(detailsQuery.data?.work.artist) &&
    documentsQuery.data?.every(({kind}) => kind !== 'certificate');

  function startDocument(kind: DocumentKind): Promise<void> {
    return kind === 'certificate' && isReadyToCertify
      ? createDocument({kind, workIds, options: {paper, artistName: ''}})
      : replaceScreen('NewDocument', {kind, workIds});
  }

  return (
    <>
      <SheetTitle
        title={formatMessage(messages.title)}
        description={
          isSelection
            ? formatMessage(messages.selection, {count: workIds.length})
            : undefined
        }
      />
      <ListGroup>
        {(isSelection ? SELECTION_KINDS : SINGLE_WORK_KINDS).map(kind => (
          <DocumentKindRow
            key={kind}
            kind={kind}
            description={formatMessage(messages[kind])}
            onPress={() => startDocument(kind)}
          />
        ))}
      </ListGroup>
      <PaperControl />
    </>
  );
}
