import type {ArchiveServices} from '../../groups/archive';

export const archiveServices: ArchiveServices = {};
