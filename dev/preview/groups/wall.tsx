import type {WallServices} from '../../../services/groups/wall';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

export function createWallStandIns(
  _core: CoreStandIns,
): StandInGroup<WallServices> {
  return {services: {}, controls: null};
}
