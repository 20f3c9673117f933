import type {Clock} from './Clock';
import type {FileStorage} from './FileStorage';
import type {Haptics} from './Haptics';
import type {Navigator} from './Navigator';
import type {Permissions} from './Permissions';
import type {PhotoPicker} from './PhotoPicker';
import type {SettingsStorage} from './SettingsStorage';
import type {ShareSheet} from './ShareSheet';
import type {SqlConnection} from './SqlConnection';
import type {WorkerRuntime} from './WorkerRuntime';
import type {ArchiveServices} from './groups/archive';
import type {BillingServices} from './groups/billing';
import type {CaptureServices} from './groups/capture';
import type {DocumentsServices} from './groups/documents';
import type {SyncServices} from './groups/sync';
import type {WallServices} from './groups/wall';
import type {WorksServices} from './groups/works';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services
  extends
    ArchiveServices,
    BillingServices,
    CaptureServices,
    DocumentsServices,
    SyncServices,
    WallServices,
    WorksServices {
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  files: FileStorage;
  haptics: Haptics;
  navigator: Navigator;
  openSqlConnection: () => Promise<SqlConnection>;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  settingsStorage: SettingsStorage;
  shareSheet: ShareSheet;
  workerRuntime: WorkerRuntime;
}
