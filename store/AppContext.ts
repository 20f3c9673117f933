import type {Catalog} from '../catalog/Catalog';
import type {Services} from '../services/Services';

/** The long-lived objects that endpoints and background tasks operate on. */
export interface AppContext {
  services: Services;
  catalog: Catalog;
}
