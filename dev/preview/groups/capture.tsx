import type {CaptureServices} from '../../../services/groups/capture';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

export function createCaptureStandIns(
  _core: CoreStandIns,
): StandInGroup<CaptureServices> {
  return {services: {}, controls: null};
}
