import type {FileStorage} from '../../services/FileStorage';
import type {FileTransfer} from '../../services/FileTransfer';

/** Transfers whole files through memory, where the stand-in storage keeps them anyway. */
export function createFetchFileTransfer(files: FileStorage): FileTransfer {
  return {
    async uploadFile({url, path, headers, signal}) {
      const body = new Uint8Array(await files.readBytes(path));
      const response = await fetch(url, {method: 'PUT', headers, body, signal});
      return response.status;
    },
    async downloadFile({url, path, headers, signal}) {
      const response = await fetch(url, {headers, signal});
      await files.writeBytes(
        path,
        new Uint8Array(await response.arrayBuffer()),
      );
      return response.status;
    },
  };
}
