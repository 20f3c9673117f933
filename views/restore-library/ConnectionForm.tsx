import {FormikProvider} from 'formik';
import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {FormHeader} from '../../components/forms/FormHeader';
import {FormScreen} from '../../components/forms/FormScreen';
import {ServerAddressField} from '../../components/sync/ServerAddressField';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {KeyScanner} from './KeyScanner';
import {messages} from './messages';
import {RecoveryKeyField} from './RecoveryKeyField';
import {useConnectionForm} from './useConnectionForm';

interface ConnectionFormProps {
  purpose: 'restore' | 'reconnect';
  initialKey: string;
  onConnect: (localWorkIds: string[]) => void;
}

export function ConnectionForm({
  purpose,
  initialKey,
  onConnect,
}: ConnectionFormProps): ReactElement {
  const {formatMessage} = useIntl();
  const {form, isConnecting, startNewCopy} = useConnectionForm(
    initialKey,
    onConnect,
  );
  const [isScanning, setIsScanning] = useState(false);

  if (isScanning) {
    return (
      <KeyScanner
        onScan={form.setValues}
        onClose={() => setIsScanning(false)}
      />
    );
  }
  return (
    <FormikProvider value={form}>
      <FormScreen
        header={
          <FormHeader
            title={formatMessage(messages[`${purpose}Title`])}
            submitLabel={formatMessage(messages[purpose])}
          />
        }>
        <Text color="textSecondary">
          {formatMessage(messages[`${purpose}Description`])}
        </Text>
        <RecoveryKeyField />
        <Button
          icon="scan"
          variant="secondary"
          label={formatMessage(messages.scan)}
          onPress={() => setIsScanning(true)}
        />
        <ServerAddressField />
        {purpose === 'reconnect' && (
          <TextButton
            label={formatMessage(messages.startNew)}
            isDisabled={isConnecting}
            onPress={startNewCopy}
          />
        )}
      </FormScreen>
    </FormikProvider>
  );
}
