import type {WorksServices} from '../../../services/groups/works';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

export function createWorksStandIns(
  _core: CoreStandIns,
): StandInGroup<WorksServices> {
  return {services: {}, controls: null};
}
