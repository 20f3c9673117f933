import type {Archiver} from './Archiver';
import type {AugmentedReality} from './AugmentedReality';
import type {BillingService} from './BillingService';
import type {Camera} from './Camera';
import type {Clock} from './Clock';
import type {DatePicker} from './DatePicker';
import type {FallbackFonts} from './FallbackFonts';
import type {FileStorage} from './FileStorage';
import type {FileTransfer} from './FileTransfer';
import type {FontFiles} from './FontFiles';
import type {Haptics} from './Haptics';
import type {MotionSensors} from './MotionSensors';
import type {Navigator} from './Navigator';
import type {NetworkStatus} from './NetworkStatus';
import type {PdfViewer} from './PdfViewer';
import type {Permissions} from './Permissions';
import type {PhotoPicker} from './PhotoPicker';
import type {QrScanner} from './QrScanner';
import type {SecureStorage} from './SecureStorage';
import type {SettingsStorage} from './SettingsStorage';
import type {ShareSheet} from './ShareSheet';
import type {SqlConnection} from './SqlConnection';
import type {WorkerRuntime} from './WorkerRuntime';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  archiver: Archiver;
  augmentedReality: AugmentedReality;
  billing: BillingService;
  camera: Camera;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  datePicker: DatePicker;
  /** The address that the app was built with, or an empty string. */
  defaultSyncServerUrl: string;
  /** Identifies this device in the library's device list. */
  deviceName: string;
  fallbackFonts: FallbackFonts;
  files: FileStorage;
  fileTransfer: FileTransfer;
  fontFiles: FontFiles;
  haptics: Haptics;
  motionSensors: MotionSensors;
  navigator: Navigator;
  networkStatus: NetworkStatus;
  openSqlConnection: () => Promise<SqlConnection>;
  pdfViewer: PdfViewer;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  qrScanner: QrScanner;
  secureStorage: SecureStorage;
  settingsStorage: SettingsStorage;
  shareSheet: ShareSheet;
  /** Opens the system share sheet without writing `text` to a file. */
  shareText: (text: string) => Promise<void>;
  workerRuntime: WorkerRuntime;
}
