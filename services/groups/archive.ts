import type {Archiver} from '../Archiver';

export interface ArchiveServices {
  archiver: Archiver;
}
