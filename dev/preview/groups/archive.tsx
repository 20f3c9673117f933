import type {ArchiveServices} from '../../../services/groups/archive';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';
import {createMemoryArchiver} from '../../services/createMemoryArchiver';
import {pickArchive} from '../services/pickArchive';

export function createArchiveStandIns({
  files,
}: CoreStandIns): StandInGroup<ArchiveServices> {
  return {
    services: {archiver: createMemoryArchiver(files, pickArchive)},
    controls: null,
  };
}
