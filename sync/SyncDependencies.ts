import type {Catalog} from '../catalog/Catalog';
import type {NetworkStatus} from '../services/NetworkStatus';
import type {SecureStorage} from '../services/SecureStorage';
import type {SyncTransport, TransportOptions} from './transport/SyncTransport';

export interface SyncDependencies {
  /** Supplies the database, the files and the clock. */
  catalog: Catalog;
  deviceName: string;
  networkStatus: NetworkStatus;
  secureStorage: SecureStorage;
  openTransport(options: TransportOptions): SyncTransport;
}
