import type {FileStorage} from '../../../services/FileStorage';
import type {ShareSheet} from '../../../services/ShareSheet';

/** Chromium drops downloads beyond 10 per second. */
const DOWNLOAD_INTERVAL_MS = 150;

export function createDownloadShareSheet(files: FileStorage): ShareSheet {
  return {
    async shareFiles(paths) {
      for (const path of paths) {
        const link = document.createElement('a');
        link.href = files.getUri(path);
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
        await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
      }
    },
  };
}
