import type {BillingServices} from '../../groups/billing';

export const billingServices = {} as BillingServices;
