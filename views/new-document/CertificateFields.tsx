import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {Work} from '../../catalog/types';
import {Banner} from '../../components/Banner';
import {TextField} from '../../components/forms/TextField';
import {Text} from '../../components/Text';
import {useNavigation} from '../../navigation/useNavigation';
import {useListDocumentsQuery} from '../../store/documents';
import {messages} from './messages';

export function CertificateFields({work}: {work: Work}): ReactElement {
  const {formatMessage} = useIntl();
  const {replaceScreen} = useNavigation();
  const {currentData: documents} = useListDocumentsQuery({workId: work.id});
  const certificate = documents?.find(({kind}) => kind === 'certificate');
  return (
    <>
      {certificate && (
        <Banner
          icon="seal"
          title={formatMessage(messages.certifiedTitle)}
          description={formatMessage(messages.certifiedDescription, {
            serial: certificate.serial,
          })}
          action={{
            label: formatMessage(messages.open),
            onPress: () =>
              replaceScreen('DocumentViewer', {documentId: certificate.id}),
          }}
        />
      )}
      {!work.artist && (
        <TextField
          name="artistName"
          label={formatMessage(messages.artistName)}
          hint={formatMessage(messages.artistNameHint)}
          autoCapitalize="words"
          autoComplete="name"
        />
      )}
      <Text color="textSecondary">
        {formatMessage(messages.certificateNote)}
      </Text>
    </>
  );
}
