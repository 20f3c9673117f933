import type {SecureStorage} from '../../../services/SecureStorage';
import type {SyncServices} from '../../../services/groups/sync';
import {ObservableValue} from '../../ObservableValue';
import {createFetchFileTransfer} from '../../services/createFetchFileTransfer';
import {FakeNetworkStatus} from '../../services/FakeNetworkStatus';
import {
  FAULT_COOKIE,
  PREVIEW_FAULTS,
  SYNC_PROXY_PATH,
} from '../../syncProxySettings';
import {ControlGroup, SelectControl} from '../controls/inputs';
import {createDownloadShareSheet} from '../services/createDownloadShareSheet';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

const SHARED_TEXT_PATH = 'cache/Shared text.txt';

const localSecureStorage: SecureStorage = {
  readSecret: async name => localStorage.getItem(name),
  writeSecret: async (name, value) => localStorage.setItem(name, value),
  deleteSecret: async name => localStorage.removeItem(name),
};

export function createSyncStandIns({
  files,
}: CoreStandIns): StandInGroup<SyncServices> {
  const networkStatus = new FakeNetworkStatus();
  const faultName = new ObservableValue('none');
  faultName.subscribeToChanges(name => {
    document.cookie = `${FAULT_COOKIE}=${name}`;
  });
  // Replaces the cookie of an earlier page load.
  faultName.setValue('none');

  return {
    services: {
      defaultSyncServerUrl: window.location.origin + SYNC_PROXY_PATH,
      deviceName: 'Browser preview',
      fileTransfer: createFetchFileTransfer(files),
      networkStatus,
      secureStorage: localSecureStorage,
      async shareText(text) {
        await files.writeBytes(
          SHARED_TEXT_PATH,
          new TextEncoder().encode(text),
        );
        await createDownloadShareSheet(files).shareFiles([SHARED_TEXT_PATH]);
      },
    },
    controls: (
      <ControlGroup title="Sync">
        <SelectControl
          label="Network"
          observable={networkStatus.connectionType}
          options={['wifi', 'cellular', 'none']}
        />
        <SelectControl
          label="Server fault"
          observable={faultName}
          options={Object.keys(PREVIEW_FAULTS)}
        />
      </ControlGroup>
    ),
  };
}
