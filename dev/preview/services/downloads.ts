import type {FileStorage} from '../../../services/FileStorage';
import type {ShareSheet} from '../../../services/ShareSheet';

/** Chromium drops downloads beyond 10 per second. */
const DOWNLOAD_INTERVAL_MS = 150;

async function downloadUrl(href: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
}

export function downloadText(text: string): Promise<void> {
  return downloadUrl(URL.createObjectURL(new Blob([text])), 'Shared text.txt');
}

export function createDownloadShareSheet(files: FileStorage): ShareSheet {
  return {
    async shareFiles(paths) {
      for (const path of paths) {
        await downloadUrl(
          files.getUri(path),
          path.slice(path.lastIndexOf('/') + 1),
        );
      }
    },
  };
}
