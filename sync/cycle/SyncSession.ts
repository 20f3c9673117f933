import type {Catalog} from '../../catalog/Catalog';
import type {SyncTransport} from '../transport/SyncTransport';

export interface SyncProgress {
  phase: 'pull' | 'thumbnails' | 'push' | 'originals';
  completedCount: number;
  /** Null during a pull, whose length is unknown. */
  totalCount: number | null;
}

/** What a cycle leaves for the next one. It is reset at launch and when the user retries. */
export class FileState {
  /** Files that the server refused, which are not uploaded again. */
  readonly refusedPaths = new Set<string>();
  /** False once every file is known to be on the device, which saves checking each in every cycle. */
  mayLackFiles = true;
}

/** What the steps of one sync cycle share. */
export interface SyncSession {
  catalog: Catalog;
  transport: SyncTransport;
  fileState: FileState;
  /** False while the Wi-Fi only setting holds photos back. */
  canTransferPhotos(): Promise<boolean>;
  onProgress(progress: SyncProgress): void;
  onCatalogChange(): void;
}
