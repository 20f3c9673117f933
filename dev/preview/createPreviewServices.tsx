import type {ReactElement} from 'react';
import {systemClock} from '../../services/Clock';
import type {Services} from '../../services/Services';
import {createSimulatedCamera} from '../camera/createSimulatedCamera';
import {SceneControls} from '../camera/SceneControls';
import {FakeBilling} from '../FakeBilling';
import {ObservableValue} from '../ObservableValue';
import {createSimulatedAr} from '../room/createSimulatedAr';
import {RoomControls} from '../room/RoomControls';
import {RoomSimulator} from '../room/RoomSimulator';
import {createFetchFileTransfer} from '../services/createFetchFileTransfer';
import {createMemoryArchiver} from '../services/createMemoryArchiver';
import {FakeNetworkStatus} from '../services/FakeNetworkStatus';
import {FakePermissions} from '../services/FakePermissions';
import {inlineWorkerRuntime} from '../services/inlineWorkerRuntime';
import {SYNC_PROXY_PATH} from '../syncProxySettings';
import {BillingControls} from './controls/BillingControls';
import {DeviceControls} from './controls/DeviceControls';
import {SyncControls} from './controls/SyncControls';
import {createPdfViewer} from './documents/createPdfViewer';
import {previewFallbackFonts, previewFontFiles} from './documents/previewFonts';
import {ScannerControls} from './documents/ScannerControls';
import {ScannerSimulator} from './documents/ScannerSimulator';
import type {PreviewNavigator} from './navigator/PreviewNavigator';
import {previewOptions} from './previewOptions';
import {DateInput} from './services/DateInput';
import {createDownloadShareSheet, downloadText} from './services/downloads';
import {FileInputPhotoPicker} from './services/FileInputPhotoPicker';
import {openIndexedDbFileStorage} from './services/IndexedDbFileStorage';
import {localSecureStorage} from './services/localSecureStorage';
import {localSettingsStorage} from './services/localSettingsStorage';
import {
  openIndexedDbConnection,
  type ReadBehavior,
} from './services/openIndexedDbConnection';
import {pickArchive} from './services/pickArchive';
import {startCameraSimulator} from './services/startCameraSimulator';

/** Returns the stand-ins, and the controls beside the phone frame that steer them. */
export async function createPreviewServices(
  navigator: PreviewNavigator,
): Promise<{services: Services; controls: ReactElement}> {
  const billing = new FakeBilling(systemClock, localSettingsStorage);
  const cameraSimulator = startCameraSimulator(systemClock);
  const databaseReads = new ObservableValue<ReadBehavior>(
    previewOptions.isDatabaseFailing ? 'failing' : 'normal',
  );
  const files = await openIndexedDbFileStorage();
  const lastPdfUri = new ObservableValue('');
  const networkStatus = new FakeNetworkStatus();
  const permissions = new FakePermissions();
  const photoPicker = new FileInputPhotoPicker();
  const qrScanner = new ScannerSimulator();
  const roomSimulator = new RoomSimulator(path => `/${path}`);

  return {
    services: {
      archiver: createMemoryArchiver(files, pickArchive),
      augmentedReality: createSimulatedAr(roomSimulator),
      billing,
      camera: createSimulatedCamera(cameraSimulator),
      clock: systemClock,
      createId: () => crypto.randomUUID(),
      datePicker: {kind: 'inline', View: DateInput},
      defaultSyncServerUrl: window.location.origin + SYNC_PROXY_PATH,
      deviceName: 'Browser preview',
      fallbackFonts: previewFallbackFonts,
      files,
      fileTransfer: createFetchFileTransfer(files),
      fontFiles: previewFontFiles,
      haptics: {playEffect: () => undefined},
      motionSensors: cameraSimulator.motionSensors,
      navigator,
      networkStatus,
      openSqlConnection: () => openIndexedDbConnection(databaseReads),
      pdfViewer: createPdfViewer(lastPdfUri),
      permissions,
      photoPicker,
      qrScanner,
      secureStorage: localSecureStorage,
      settingsStorage: localSettingsStorage,
      shareSheet: createDownloadShareSheet(files),
      shareText: downloadText,
      workerRuntime: inlineWorkerRuntime,
    },
    controls: (
      <>
        <DeviceControls
          databaseReads={databaseReads}
          files={files}
          navigator={navigator}
          permissions={permissions}
          photoPicker={photoPicker}
        />
        <SceneControls simulator={cameraSimulator} />
        <RoomControls simulator={roomSimulator} />
        <ScannerControls scanner={qrScanner} lastPdfUri={lastPdfUri} />
        <BillingControls billing={billing} />
        <SyncControls networkStatus={networkStatus} />
      </>
    ),
  };
}
