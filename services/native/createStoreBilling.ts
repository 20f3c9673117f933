import {addMonths} from 'date-fns/addMonths';
import {Linking, Platform} from 'react-native';
import {
  StoreBilling,
  type StoreSubscription,
} from '../../modules/store-billing/StoreBilling';
import type {
  BillingService,
  Plan,
  PurchaseResult,
  StoreEntitlement,
} from '../BillingService';
import type {Clock} from '../Clock';
import type {NetworkStatus} from '../NetworkStatus';
import {TaskCancelledError} from '../task';

/** One store product per plan, in display order. */
const PRODUCTS = [
  {productId: 'app.recto.studio.yearly', period: 'year', monthCount: 12},
  {productId: 'app.recto.studio.monthly', period: 'month', monthCount: 1},
] as const;

const APP_STORE_URLS = {
  subscriptions: 'https://apps.apple.com/account/subscriptions',
  terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};

const PLAY_STORE_URLS = {
  subscriptions: 'https://play.google.com/store/account/subscriptions',
  terms: 'https://play.google.com/about/play-terms/',
};

async function getPlans(): Promise<Plan[]> {
  const productIds = PRODUCTS.map(product => product.productId);
  const storeProducts = await StoreBilling.getProducts(productIds);
  if (storeProducts.length === 0) {
    throw new Error(`The store offers none of ${productIds.join(', ')}`);
  }
  return PRODUCTS.flatMap(({productId, period}) =>
    storeProducts
      .filter(storeProduct => storeProduct.productId === productId)
      .map(storeProduct => ({...storeProduct, period})),
  );
}

async function purchaseProduct(productId: string): Promise<PurchaseResult> {
  try {
    // Google Play would charge for the other plan in addition to a current one.
    const subscriptions = await StoreBilling.getSubscriptions();
    return subscriptions.length > 0
      ? 'success'
      : await StoreBilling.purchaseProduct(productId);
  } catch {
    return 'error';
  }
}

/** Without a date from the store, returns the first billing boundary after `nowMs`. */
function getExpirationTimeMs(
  subscription: StoreSubscription,
  monthCount: number,
  nowMs: number,
): number {
  if (subscription.expirationTimeMs !== undefined) {
    return subscription.expirationTimeMs;
  }
  let boundary = addMonths(subscription.purchaseTimeMs, monthCount);
  for (let periodCount = 2; boundary.getTime() <= nowMs; periodCount++) {
    boundary = addMonths(subscription.purchaseTimeMs, monthCount * periodCount);
  }
  return boundary.getTime();
}

function selectLongestEntitlement(
  subscriptions: StoreSubscription[],
  nowMs: number,
): StoreEntitlement | null {
  const entitlements = PRODUCTS.flatMap(({productId, monthCount}) =>
    subscriptions
      .filter(subscription => subscription.productId === productId)
      .map(subscription => ({
        productId,
        expiresAt: new Date(
          getExpirationTimeMs(subscription, monthCount, nowMs),
        ).toISOString(),
        willRenew: subscription.willRenew,
      })),
  );
  entitlements.sort(
    (first, second) =>
      Date.parse(second.expiresAt) - Date.parse(first.expiresAt),
  );
  return entitlements[0] ?? null;
}

export function createStoreBilling(
  clock: Clock,
  networkStatus: NetworkStatus,
): BillingService {
  const storeUrls = Platform.OS === 'ios' ? APP_STORE_URLS : PLAY_STORE_URLS;

  async function assertStoreReachable(): Promise<void> {
    // The product query alone is not enough, because stores also cache products.
    if ((await networkStatus.getConnectionType()) === 'none') {
      throw new Error('The store is unreachable: connection type is "none"');
    }
    await getPlans();
  }

  async function getEntitlement(): Promise<StoreEntitlement | null> {
    const nowMs = clock.getTimeMs();
    const subscriptions = await StoreBilling.getSubscriptions();
    const hasFutureExpiration = subscriptions.some(
      ({expirationTimeMs = 0}) => expirationTimeMs > nowMs,
    );
    if (hasFutureExpiration) {
      return selectLongestEntitlement(subscriptions, nowMs);
    }

    // An offline cache can miss a renewal or a cancellation, which would cut short or extend the offline grace period.
    await assertStoreReachable();
    // Read again: a purchase that completed during the request must not be overwritten with the earlier answer.
    return selectLongestEntitlement(
      await StoreBilling.getSubscriptions(),
      nowMs,
    );
  }

  return {
    getPlans,
    purchase: purchaseProduct,
    getEntitlement,

    async restore() {
      if ((await StoreBilling.syncPurchases?.()) === 'cancelled') {
        throw new TaskCancelledError();
      }
      return getEntitlement();
    },

    subscribeToChanges(listener) {
      const subscription = StoreBilling.addListener(
        'onSubscriptionsChange',
        listener,
      );
      return () => subscription.remove();
    },

    async openSubscriptionSettings() {
      await Linking.openURL(storeUrls.subscriptions);
    },

    termsUrl: storeUrls.terms,
  };
}
