export interface ArchiveEntry {
  /** As written in the archive, so it can be absolute or contain `..`. */
  name: string;
  /** Uncompressed. */
  sizeBytes: number;
}

/** Reads and writes ZIP files from disk to disk. Paths are those of `FileStorage`. */
export interface Archiver {
  /** Opens the system file picker. Returns a temporary copy for `FileStorage.importFile`, or `null` on cancel. */
  pickArchive(): Promise<string | null>;
  /** Stores the contents of `directory` at the root of a new archive, without compression. */
  createArchive(
    directory: string,
    archivePath: string,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Rejects if the file is not a complete ZIP. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(
    archivePath: string,
    directory: string,
    signal?: AbortSignal,
  ): Promise<void>;
}
