import type {SyncServices} from '../../../services/groups/sync';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

export function createSyncStandIns(
  _core: CoreStandIns,
): StandInGroup<SyncServices> {
  return {services: {}, controls: null};
}
