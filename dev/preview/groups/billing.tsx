import type {BillingServices} from '../../../services/groups/billing';
import {FakeBilling} from '../../FakeBilling';
import {BillingControls} from '../controls/BillingControls';
import {localSettingsStorage} from '../services/localSettingsStorage';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

export function createBillingStandIns({
  clock,
}: CoreStandIns): StandInGroup<BillingServices> {
  const billing = new FakeBilling(clock, localSettingsStorage);
  return {services: {billing}, controls: <BillingControls billing={billing} />};
}
