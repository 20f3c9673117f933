import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import type {SavedDocument} from '../../studio/documents/savedDocuments';
import {IconButton} from '../IconButton';
import {RowContent} from '../lists/RowContent';
import {useDialogs} from '../sheets/useDialogs';
import {Touchable} from '../Touchable';
import {
  DOCUMENT_ICONS,
  formatDocumentName,
  formatDocumentTitle,
} from './describeDocument';
import {documentKindMessages, messages} from './messages';
import {useDocumentActions} from './useDocumentActions';

interface SavedDocumentRowProps {
  savedDocument: SavedDocument;
  /** Leads with the kind instead of the title, for a list that belongs to one work. */
  isOnWork?: boolean;
}

const DATE_FORMAT = {year: 'numeric', month: 'short', day: 'numeric'} as const;

/** Opens the document. Its menu shares or deletes it. */
export function SavedDocumentRow({
  savedDocument,
  isOnWork,
}: SavedDocumentRowProps): ReactElement {
  const intl = useIntl();
  const {formatDate, formatMessage} = intl;
  const {openScreen} = useNavigation();
  const {chooseOption} = useDialogs();
  const actions = useDocumentActions();
  const {id, kind, serial, workCount, createdAt} = savedDocument;
  const name = formatDocumentName(intl, savedDocument);
  const title = formatDocumentTitle(intl, savedDocument);
  const coversOnlyThisWork = workCount === 1 && kind !== 'booklet';
  const workDetail = coversOnlyThisWork ? serial : title;

  async function chooseAction(): Promise<void> {
    const actionName = await chooseOption({
      title,
      description: name,
      options: [
        {
          value: 'shareDocument',
          icon: 'share',
          label: formatMessage(messages.share),
        },
        {
          value: 'deleteDocument',
          icon: 'trash',
          label: formatMessage(commonMessages.delete),
          isDestructive: true,
        },
      ],
    });
    if (actionName) {
      await actions[actionName](savedDocument);
    }
  }

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => openScreen('DocumentViewer', {documentId: id})}
        style={styles.content}>
        <RowContent
          icon={DOCUMENT_ICONS[kind]}
          title={isOnWork ? formatMessage(documentKindMessages[kind]) : title}
          description={[
            isOnWork ? workDetail : (serial ?? name),
            formatDate(createdAt, DATE_FORMAT),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      </Touchable>
      <IconButton
        icon="more"
        edge="end"
        accessibilityLabel={formatMessage(messages.actions, {name, title})}
        onPress={chooseAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {flex: 1, paddingVertical: spacing.xs},
});
