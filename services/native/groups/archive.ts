import type {ArchiveServices} from '../../groups/archive';
import {archiver} from '../archiver';

export const archiveServices: ArchiveServices = {archiver};
