import type {FileEntry, FileStorage} from '../../services/FileStorage';

const DEFAULT_FREE_BYTES = 32e9;

/** Keeps files as blobs, which both Node and browsers can serve through object URLs. */
export class MemoryFileStorage implements FileStorage {
  /** A write larger than this fails, as on a full disk. */
  freeBytes = DEFAULT_FREE_BYTES;

  private readonly objectUrls = new Map<string, string>();

  constructor(private readonly blobs = new Map<string, Blob>()) {}

  getUri(path: string): string {
    const blob = this.blobs.get(path);
    if (!blob) {
      return `blob:missing/${encodeURI(path)}`;
    }
    const objectUrl = this.objectUrls.get(path) ?? URL.createObjectURL(blob);
    this.objectUrls.set(path, objectUrl);
    return objectUrl;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.blobs.has(path);
  }

  async getSizeBytes(path: string): Promise<number> {
    return this.getBlob(path).size;
  }

  async hashFile(path: string): Promise<string> {
    const contents = await this.getBlob(path).arrayBuffer();
    const digest = await crypto.subtle.digest('SHA-256', contents);
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(await this.getBlob(path).arrayBuffer());
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.createFile(path, new Blob([bytes.slice()]));
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    const response = await fetch(sourceUri);
    await this.setBlob(path, new Blob([await response.arrayBuffer()]));
    URL.revokeObjectURL(sourceUri);
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.setBlob(targetPath, this.getBlob(sourcePath));
    await this.removeBlob(sourcePath);
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.createFile(targetPath, this.getBlob(sourcePath));
  }

  async deleteFile(path: string): Promise<void> {
    await this.removeBlob(path);
  }

  async deleteDirectory(directory: string): Promise<void> {
    await Promise.all(
      this.listPaths(directory).map(path => this.removeBlob(path)),
    );
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    return this.listPaths(directory).map(path => ({
      path,
      sizeBytes: this.getBlob(path).size,
    }));
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  protected async setBlob(path: string, blob: Blob): Promise<void> {
    this.revokeObjectUrl(path);
    this.blobs.set(path, blob);
  }

  protected async removeBlob(path: string): Promise<void> {
    this.revokeObjectUrl(path);
    this.blobs.delete(path);
  }

  private async createFile(path: string, blob: Blob): Promise<void> {
    if (blob.size > this.freeBytes) {
      throw new Error(
        `Cannot write ${blob.size} bytes to ${path}: ${this.freeBytes} bytes are free`,
      );
    }
    await this.setBlob(path, blob);
  }

  private getBlob(path: string): Blob {
    const blob = this.blobs.get(path);
    if (!blob) {
      throw new Error(`File ${path} does not exist`);
    }
    return blob;
  }

  private listPaths(directory: string): string[] {
    return [...this.blobs.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  private revokeObjectUrl(path: string): void {
    const objectUrl = this.objectUrls.get(path);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      this.objectUrls.delete(path);
    }
  }
}
