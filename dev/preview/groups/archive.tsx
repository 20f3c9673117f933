import type {ArchiveServices} from '../../../services/groups/archive';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

export function createArchiveStandIns(
  _core: CoreStandIns,
): StandInGroup<ArchiveServices> {
  return {services: {}, controls: null};
}
