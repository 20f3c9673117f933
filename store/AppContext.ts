import type {Catalog} from '../catalog/Catalog';
import type {Services} from '../services/Services';
import type {SyncEngine} from '../sync/SyncEngine';
import type {SyncScheduler} from '../sync/SyncScheduler';

/** The long-lived objects that endpoints and background tasks operate on. */
export interface AppContext {
  services: Services;
  catalog: Catalog;
  syncEngine: SyncEngine;
  syncScheduler: SyncScheduler;
}
