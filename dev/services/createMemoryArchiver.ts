import {unzipSync, zipSync} from 'fflate';
import type {ArchiveEntry, Archiver} from '../../services/Archiver';
import type {FileStorage} from '../../services/FileStorage';

/** Reads and writes real ZIP files, in memory. */
export function createMemoryArchiver(
  files: FileStorage,
  pickArchive: Archiver['pickArchive'] = async () => null,
): Archiver {
  return {
    pickArchive,

    async createArchive(directory, archivePath) {
      const entries: Record<string, Uint8Array> = {};
      for (const {path} of await files.listFiles(directory)) {
        entries[path.slice(directory.length + 1)] = await files.readBytes(path);
      }
      await files.writeBytes(archivePath, zipSync(entries, {level: 0}));
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await files.readBytes(archivePath), {
        filter({name, originalSize}) {
          entries.push({name, sizeBytes: originalSize});
          return false;
        },
      });
      return entries;
    },

    async extractArchive(archivePath, directory) {
      const entries = unzipSync(await files.readBytes(archivePath));
      for (const [name, bytes] of Object.entries(entries)) {
        // Android treats a backslash as a separator.
        const path = `${directory}/${name.replaceAll('\\', '/')}`;
        await files.writeBytes(path, bytes);
      }
    },
  };
}
