import {Fragment} from 'react';
import {systemClock} from '../../services/Clock';
import type {Services} from '../../services/Services';
import {FakePermissions} from '../services/FakePermissions';
import {inlineWorkerRuntime} from '../services/inlineWorkerRuntime';
import {DeviceControls} from './controls/DeviceControls';
import {createArchiveStandIns} from './groups/archive';
import {createBillingStandIns} from './groups/billing';
import {createCaptureStandIns} from './groups/capture';
import {createDocumentsStandIns} from './groups/documents';
import {createSyncStandIns} from './groups/sync';
import {createWallStandIns} from './groups/wall';
import {createWorksStandIns} from './groups/works';
import type {PreviewNavigator} from './navigator/PreviewNavigator';
import {createDownloadShareSheet} from './services/createDownloadShareSheet';
import {FileInputPhotoPicker} from './services/FileInputPhotoPicker';
import {openIndexedDbFileStorage} from './services/IndexedDbFileStorage';
import {localSettingsStorage} from './services/localSettingsStorage';
import {openIndexedDbConnection} from './services/openIndexedDbConnection';
import type {StandInGroup} from './StandInGroup';

export async function createPreviewServices(
  navigator: PreviewNavigator,
): Promise<StandInGroup<Services>> {
  const core = {
    clock: systemClock,
    files: await openIndexedDbFileStorage(),
    permissions: new FakePermissions(),
    photoPicker: new FileInputPhotoPicker(),
  };
  const archive = await createArchiveStandIns(core);
  const billing = await createBillingStandIns(core);
  const capture = await createCaptureStandIns(core);
  const documents = await createDocumentsStandIns(core);
  const sync = await createSyncStandIns(core);
  const wall = await createWallStandIns(core);
  const works = await createWorksStandIns(core);
  return {
    services: {
      ...core,
      createId: () => crypto.randomUUID(),
      haptics: {playEffect: () => undefined},
      navigator,
      openSqlConnection: openIndexedDbConnection,
      settingsStorage: localSettingsStorage,
      shareSheet: createDownloadShareSheet(core.files),
      workerRuntime: inlineWorkerRuntime,
      ...archive.services,
      ...billing.services,
      ...capture.services,
      ...documents.services,
      ...sync.services,
      ...wall.services,
      ...works.services,
    },
    controls: (
      <Fragment>
        <DeviceControls {...core} navigator={navigator} />
        {archive.controls}
        {billing.controls}
        {capture.controls}
        {documents.controls}
        {sync.controls}
        {wall.controls}
        {works.controls}
      </Fragment>
    ),
  };
}
