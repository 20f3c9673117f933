import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {DocumentKind} from '../../studio/documents/types';
import {StudioRow} from '../studio/StudioRow';
import {DOCUMENT_ICONS} from './describeDocument';
import {documentKindMessages} from './messages';

interface DocumentKindRowProps {
  kind: DocumentKind;
  description?: string;
  onPress: () => unknown;
}

/** A row for a `ListGroup` that starts a new document. */
export function DocumentKindRow({
  kind,
  ...rowProps
}: DocumentKindRowProps): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <StudioRow
      icon={DOCUMENT_ICONS[kind]}
      title={formatMessage(documentKindMessages[kind])}
      {...rowProps}
    />
  );
}
