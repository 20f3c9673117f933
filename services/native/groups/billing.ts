import {systemClock} from '../../Clock';
import type {BillingServices} from '../../groups/billing';
import {createStoreBilling} from '../createStoreBilling';
import {networkStatus} from '../networkStatus';

export const billingServices: BillingServices = {
  billing: createStoreBilling(systemClock, networkStatus),
};
