import type {FileTransfer} from '../FileTransfer';
import type {NetworkStatus} from '../NetworkStatus';
import type {SecureStorage} from '../SecureStorage';

export interface SyncServices {
  /** The address that the app was built with, or an empty string. */
  defaultSyncServerUrl: string;
  /** Identifies this device in the library's device list. */
  deviceName: string;
  fileTransfer: FileTransfer;
  networkStatus: NetworkStatus;
  secureStorage: SecureStorage;
  /** Opens the system share sheet without writing `text` to a file. */
  shareText: (text: string) => Promise<void>;
}
