import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {DocumentKind} from '../../studio/documents/types';
import {ListRow} from '../lists/ListRow';
import {DOCUMENT_ICONS} from './describeDocument';
import {documentKindMessages} from './messages';

interface DocumentKindRowProps {
  kind: DocumentKind;
  description?: string;
  /** Without Studio, this runs only after a purchase on the Paywall. */
  onPress: () => void;
}

/** A row for a `ListGroup` that starts a new document. */
export function DocumentKindRow({
  kind,
  description,
  onPress,
}: DocumentKindRowProps): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <ListRow
      icon={DOCUMENT_ICONS[kind]}
      title={formatMessage(documentKindMessages[kind])}
      description={description}
      onPress={onPress}
    />
  );
}
