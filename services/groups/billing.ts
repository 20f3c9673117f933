export interface BillingServices {}
