import {FakeBilling} from '../../../dev/FakeBilling';

export function createBillingTestServices({clock, settingsStorage}) {
  return {billing: new FakeBilling(clock, settingsStorage)};
}
