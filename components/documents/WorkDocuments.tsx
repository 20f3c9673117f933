import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {useListDocumentsQuery} from '../../store/documents';
import {Banner} from '../Banner';
import {ListGroup} from '../lists/ListGroup';
import {Text} from '../Text';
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
    <View style={styles.section}>
      <Text role="heading" variant="headline">
        {formatMessage(messages.sectionTitle)}
      </Text>
      <ListGroup>
        {documents.map(savedDocument => (
          <SavedDocumentRow
            key={savedDocument.id}
            savedDocument={savedDocument}
            isOnWork
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md, paddingTop: spacing.md},
});
