import type {ImageProcessor} from '../imaging/ImageProcessor';
import type {Clock} from '../services/Clock';
import type {FileStorage} from '../services/FileStorage';
import type {Database} from './database/openDatabase';
import {TEMPORARY_DIRECTORY} from './files/paths';

/** What the catalog needs from cloud sync. */
export interface RemoteLibrary {
  isSyncEnabled(): Promise<boolean>;
  /** Stores the server's copy of a content-addressed file at `path`, or rejects. */
  downloadFile(path: string): Promise<void>;
}

export interface CatalogDependencies {
  database: Database;
  files: FileStorage;
  imageProcessor: ImageProcessor;
  clock: Clock;
  /** Returns a new UUID. */
  createId(): string;
  remoteLibrary?: RemoteLibrary;
}

/** The first parameter of every catalog function. */
export interface Catalog extends CatalogDependencies {
  /** Unique to this launch. The next launch deletes whatever is left in it. */
  temporaryDirectory: string;
}

export function createCatalog(dependencies: CatalogDependencies): Catalog {
  return {
    ...dependencies,
    temporaryDirectory: `${TEMPORARY_DIRECTORY}/${dependencies.createId()}`,
  };
}
