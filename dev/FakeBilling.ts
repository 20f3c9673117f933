import {addMonths} from 'date-fns/addMonths';
import type {
  BillingService,
  Plan,
  PurchaseResult,
  StoreEntitlement,
} from '../services/BillingService';
import type {Clock} from '../services/Clock';
import type {SettingsStorage} from '../services/SettingsStorage';
import {ObservableValue} from './ObservableValue';

const PLANS: Plan[] = [
  {
    productId: 'test.studio.yearly',
    period: 'year',
    displayPrice: '$29.99',
    price: 29.99,
    currency: 'USD',
  },
  {
    productId: 'test.studio.monthly',
    period: 'month',
    displayPrice: '$3.99',
    price: 3.99,
    currency: 'USD',
  },
];
const SLOW_RESPONSE_MS = 3000;
const STORAGE_KEY = 'fake-billing-subscription';

/** A store that charges nothing. It keeps its subscription in `storage`, so that it outlasts a restart. */
export class FakeBilling implements BillingService {
  readonly purchaseResult = new ObservableValue<PurchaseResult>('success');
  readonly connection = new ObservableValue<'online' | 'slow' | 'refusing'>(
    'online',
  );
  readonly termsUrl = 'https://example.com/terms';

  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly clock: Clock,
    private readonly storage: SettingsStorage,
  ) {}

  async getPlans(): Promise<Plan[]> {
    await this.simulateConnection();
    return PLANS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    await this.simulateConnection();
    const result = this.purchaseResult.getValue();
    if (result === 'success') {
      await this.startSubscription(productId);
    }
    return result;
  }

  restore(): Promise<StoreEntitlement | null> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement | null> {
    await this.simulateConnection();
    return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? 'null');
  }

  subscribeToChanges(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openSubscriptionSettings(): Promise<void> {
    console.info('A phone opens the store’s subscription settings here.');
  }

  /** Also stands for the approval of a pending purchase. */
  async startSubscription(productId = PLANS[0].productId): Promise<void> {
    const isYearly = PLANS.some(
      plan => plan.productId === productId && plan.period === 'year',
    );
    const entitlement: StoreEntitlement = {
      productId,
      expiresAt: addMonths(
        this.clock.getTimeMs(),
        isYearly ? 12 : 1,
      ).toISOString(),
      willRenew: true,
    };
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
    this.listeners.forEach(listener => listener());
  }

  async endSubscription(): Promise<void> {
    await this.storage.removeItem(STORAGE_KEY);
    this.listeners.forEach(listener => listener());
  }

  private async simulateConnection(): Promise<void> {
    if (this.connection.getValue() === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    if (this.connection.getValue() === 'refusing') {
      throw new Error('FakeBilling.connection is "refusing"');
    }
  }
}
