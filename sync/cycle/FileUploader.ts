import {THUMBNAIL_PATH_PATTERN, getFileHash} from '../../catalog/files/paths';
import {hasStatusCode} from '../errors';
import type {SyncSession} from './SyncSession';

/** A `refused` file is damaged or too large. A missing one is on neither the device nor the server. */
export type UploadOutcome =
  | 'stored'
  | 'awaitingWifi'
  | 'refused'
  | 'missingOriginal'
  | 'missingThumbnail'
  | 'failed';

/** Uploads the files of one cycle. After a failed request it makes no more, and keeps the error. */
export class FileUploader {
  error: unknown;

  constructor(private readonly session: SyncSession) {}

  async uploadFiles(paths: string[]): Promise<UploadOutcome> {
    for (const path of paths) {
      const outcome = await this.uploadFile(path).catch((error: unknown) =>
        this.handleError(path, error),
      );
      if (outcome !== 'stored') {
        return outcome;
      }
    }
    return 'stored';
  }

  private async uploadFile(path: string): Promise<UploadOutcome> {
    const {catalog, transport, fileState, canTransferPhotos} = this.session;
    if (fileState.refusedPaths.has(path)) {
      return 'refused';
    }
    if (this.error) {
      return 'failed';
    }
    if (!(await canTransferPhotos())) {
      return 'awaitingWifi';
    }
    if (await transport.hasFile(getFileHash(path))) {
      return 'stored';
    }
    if (!(await catalog.files.hasFile(path))) {
      return THUMBNAIL_PATH_PATTERN.test(path)
        ? 'missingThumbnail'
        : 'missingOriginal';
    }
    await transport.uploadFile(getFileHash(path), path);
    return 'stored';
  }

  private handleError(path: string, error: unknown): UploadOutcome {
    if (hasStatusCode(error, 400, 413)) {
      this.session.fileState.refusedPaths.add(path);
      return 'refused';
    }
    this.error = error;
    return 'failed';
  }
}
