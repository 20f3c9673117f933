import {createStore, del, entries, set} from 'idb-keyval';
import {MemoryFileStorage} from '../../services/MemoryFileStorage';

const fileStore = createStore('recto-files', 'files');

class IndexedDbFileStorage extends MemoryFileStorage {
  protected async setBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, fileStore);
    await super.setBlob(path, blob);
  }

  protected async removeBlob(path: string): Promise<void> {
    await del(path, fileStore);
    await super.removeBlob(path);
  }
}

export async function openIndexedDbFileStorage(): Promise<MemoryFileStorage> {
  return new IndexedDbFileStorage(
    new Map(await entries<string, Blob>(fileStore)),
  );
}
