import type {BillingServices} from '../../../services/groups/billing';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

export function createBillingStandIns(
  _core: CoreStandIns,
): StandInGroup<BillingServices> {
  return {services: {}, controls: null};
}
