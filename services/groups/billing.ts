import type {BillingService} from '../BillingService';

export interface BillingServices {
  billing: BillingService;
}
