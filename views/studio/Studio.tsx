import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {LibraryArchiveRow} from '../../components/archive/LibraryArchiveRow';
import {DocumentKindRow} from '../../components/documents/DocumentKindRow';
import {ListGroup} from '../../components/lists/ListGroup';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenTitle} from '../../components/ScreenTitle';
import {DocumentsIllustration} from '../../components/studio/DocumentsIllustration';
import {StudioRow} from '../../components/studio/StudioRow';
import {useNavigation} from '../../navigation/useNavigation';
import {useListDocumentsQuery} from '../../store/documents';
import {useListPresetsQuery} from '../../store/presets';
import type {DocumentKind} from '../../studio/documents/types';
import {messages} from './messages';

export function Studio(): ReactElement {
  const {formatMessage, formatNumber} = useIntl();
  const {openScreen} = useNavigation();
  const {data: documents} = useListDocumentsQuery({});
  const {data: presets} = useListPresetsQuery();

  const formatCount = (items: unknown[] = []): string | undefined =>
    items.length > 0 ? formatNumber(items.length) : undefined;
  const renderKindRow = (kind: DocumentKind): ReactElement => (
    <DocumentKindRow
      kind={kind}
      onPress={() => openScreen('NewDocument', {kind, workIds: []})}
    />
  );

  return (
    <Screen>
      <ScreenTitle title={formatMessage(messages.title)} />
      <DocumentsIllustration />
      <ListGroup title={formatMessage(messages.forOneWork)}>
        {renderKindRow('passport')}
        {renderKindRow('specSheet')}
        {renderKindRow('certificate')}
      </ListGroup>
      <ListGroup title={formatMessage(messages.forLibrary)}>
        {renderKindRow('booklet')}
        {renderKindRow('labels')}
        <LibraryArchiveRow />
        <StudioRow
          icon="tag"
          title={formatMessage(messages.presets)}
          value={formatCount(presets)}
          onPress={() => openScreen('Presets')}
        />
        <ListRow
          icon="stack"
          title={formatMessage(messages.savedDocuments)}
          value={formatCount(documents)}
          onPress={() => openScreen('SavedDocuments')}
        />
      </ListGroup>
    </Screen>
  );
}
