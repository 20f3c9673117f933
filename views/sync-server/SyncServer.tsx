import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import {FormHeader} from '../../components/forms/FormHeader';
import {Screen} from '../../components/Screen';
import {
  createServerAddressSchema,
  ServerAddressField,
} from '../../components/sync/ServerAddressField';
import {
  useIsSyncEnabled,
  useSyncServerUrl,
} from '../../components/sync/useSyncSettings';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {useServices} from '../../helpers/useServices';
import type {RouteParams} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useUpdateSyncSettingsMutation} from '../../store/sync';
import {messages} from './messages';

export function SyncServer({
  enablesSync,
}: RouteParams['SyncServer']): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {defaultSyncServerUrl} = useServices();
  const {closeScreen} = useNavigation();
  const isEnabled = useIsSyncEnabled();
  const initialValues = {serverUrl: useSyncServerUrl()};
  const [updateSyncSettings] = useUpdateSyncSettingsMutation();
  const schema = object({serverUrl: createServerAddressSchema(intl)});

  async function saveAddress(values: typeof initialValues): Promise<void> {
    await updateSyncSettings({
      ...schema.cast(values),
      isEnabled: isEnabled || enablesSync,
    });
    await closeScreen();
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={schema}
      onSubmit={saveAddress}>
      {({values, setFieldValue}) => (
        <Screen
          header={
            <FormHeader
              title={formatMessage(messages.title)}
              submitLabel={
                enablesSync ? formatMessage(messages.turnOn) : undefined
              }
            />
          }>
          <Text color="textSecondary">
            {formatMessage(messages.description)}
          </Text>
          <ServerAddressField
            hint={isEnabled ? formatMessage(messages.changeHint) : undefined}
          />
          {defaultSyncServerUrl !== '' &&
            values.serverUrl !== defaultSyncServerUrl && (
              <TextButton
                label={formatMessage(messages.useDefault)}
                align="left"
                onPress={() => setFieldValue('serverUrl', defaultSyncServerUrl)}
              />
            )}
        </Screen>
      )}
    </Formik>
  );
}
