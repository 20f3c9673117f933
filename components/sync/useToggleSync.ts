import {useIntl} from 'react-intl';
import {useNavigation} from '../../navigation/useNavigation';
import {
  useCountRemoteOriginalsMutation,
  useUpdateSyncSettingsMutation,
} from '../../store/sync';
import {useDialogs} from '../sheets/useDialogs';
import {messages} from './messages';
import {useSyncServerUrl} from './useSyncSettings';

/** Asks for a server if there is none, and for confirmation if originals would stay remote. */
export function useToggleSync(): (isEnabled: boolean) => Promise<void> {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();
  const {openScreen} = useNavigation();
  const serverUrl = useSyncServerUrl();
  const [countRemoteOriginals] = useCountRemoteOriginalsMutation();
  const [updateSyncSettings] = useUpdateSyncSettingsMutation();

  async function confirmTurningOff(): Promise<boolean> {
    const {data: count} = await countRemoteOriginals();
    return (
      !count ||
      confirmAction({
        title: formatMessage(messages.turnOffTitle),
        description: formatMessage(messages.turnOffDescription, {count}),
        confirmLabel: formatMessage(messages.turnOff),
      })
    );
  }

  return async isEnabled => {
    if (isEnabled && serverUrl === '') {
      await openScreen('SyncServer', {enablesSync: true});
    } else if (isEnabled || (await confirmTurningOff())) {
      await updateSyncSettings({isEnabled});
    }
  };
}
