export interface Plan {
  productId: string;
  period: 'month' | 'year';
  /** The billed amount as the store formats it. */
  displayPrice: string;
  price: number;
  /** ISO 4217 code. */
  currency: string;
}

/** `pending` waits for approval or a cash payment, and grants nothing yet. */
export type PurchaseResult = 'success' | 'pending' | 'cancelled' | 'error';

/** A subscription that the store reports as current. */
export interface StoreEntitlement {
  productId: string;
  /** ISO 8601. It is in the past during a store's billing grace period. */
  expiresAt: string | null;
  willRenew: boolean;
}

/** A method rejects when the store cannot be reached. `null` is the store's answer that there is no subscription. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store, and rejects with `TaskCancelledError` if they decline. */
  restore(): Promise<StoreEntitlement | null>;
  getEntitlement(): Promise<StoreEntitlement | null>;
  /** Reports a renewal, a refund or the approval of a pending purchase. */
  subscribeToChanges(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
  /** The store's terms, which govern the subscription. */
  termsUrl: string;
}
