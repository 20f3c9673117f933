import {useFormik, type FormikContextType} from 'formik';
import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import {useDialogs} from '../../components/sheets/useDialogs';
import {describeSyncError} from '../../components/sync/describeSyncStatus';
import {createServerAddressSchema} from '../../components/sync/ServerAddressField';
import {useSyncServerUrl} from '../../components/sync/useSyncSettings';
import {useToasts} from '../../components/toasts/useToasts';
import {
  useConnectLibraryMutation,
  useCountRemoteOriginalsMutation,
} from '../../store/sync';
import type {LibraryAddress} from '../../sync/cloudLibrary';
import {hasStatusCode} from '../../sync/errors';
import {isRecoveryKey} from '../../sync/protocol/recoveryKey';
import {extractRecoveryKey, type RecoveryCode} from '../../sync/recoveryCode';
import {messages} from './messages';

interface ConnectionFormState {
  form: FormikContextType<RecoveryCode>;
  isConnecting: boolean;
  startNewCopy(): Promise<void>;
}

export function useConnectionForm(
  initialKey: string,
  onConnect: (localWorkIds: string[]) => void,
): ConnectionFormState {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {confirmAction} = useDialogs();
  const {showToast} = useToasts();
  const [connectLibrary, {isLoading: isConnecting}] =
    useConnectLibraryMutation();
  const [countRemoteOriginals] = useCountRemoteOriginalsMutation();

  const addressSchema = createServerAddressSchema(intl);
  const schema = object({
    recoveryKey: string()
      .ensure()
      .transform(extractRecoveryKey)
      .test({message: formatMessage(messages.keyInvalid), test: isRecoveryKey}),
    serverUrl: addressSchema,
  });
  const form = useFormik<RecoveryCode>({
    initialValues: {recoveryKey: initialKey, serverUrl: useSyncServerUrl()},
    enableReinitialize: true,
    validationSchema: schema,
    onSubmit: joinLibrary,
  });

  async function connectTo(address: LibraryAddress): Promise<void> {
    const {data: localWorkIds, error} = await connectLibrary(address);
    if (localWorkIds) {
      onConnect(localWorkIds);
    } else if (hasStatusCode(error, 401)) {
      form.setFieldError('recoveryKey', formatMessage(messages.keyUnknown));
    } else {
      showToast({tone: 'error', message: describeSyncError(intl, error)});
    }
  }

  async function joinLibrary(values: RecoveryCode): Promise<void> {
    const {data: count} = await countRemoteOriginals();
    const isConfirmed =
      !count ||
      (await confirmAction({
        title: formatMessage(messages.remoteTitle, {count}),
        description: formatMessage(messages.remoteDescription),
        confirmLabel: formatMessage(messages.remoteConfirm),
      }));
    if (isConfirmed) {
      await connectTo(schema.cast(values));
    }
  }

  async function startNewCopy(): Promise<void> {
    const {serverUrl} = form.values;
    if (!addressSchema.isValidSync(serverUrl)) {
      await form.setFieldTouched('serverUrl');
      return;
    }
    const {data: count = 0} = await countRemoteOriginals();
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.startNewTitle),
      description: formatMessage(messages.startNewDescription, {count}),
      confirmLabel: formatMessage(messages.startNewConfirm),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      await connectTo({serverUrl: addressSchema.cast(serverUrl)});
    }
  }

  return {form, isConnecting, startNewCopy};
}
