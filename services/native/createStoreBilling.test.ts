import {Linking, Platform} from 'react-native';
import {StoreBilling} from '../../modules/store-billing/StoreBilling';
import {TaskCancelledError} from '../task';
import {createStoreBilling} from './createStoreBilling';

jest.mock('expo', () => ({requireNativeModule: () => ({})}));

const YEARLY_ID = 'app.recto.studio.yearly';
const MONTHLY_ID = 'app.recto.studio.monthly';
const YEARLY_PRODUCT = {
  productId: YEARLY_ID,
  displayPrice: '29,99 €',
  price: 29.99,
  currency: 'EUR',
};
const MONTHLY_PRODUCT = {
  productId: MONTHLY_ID,
  displayPrice: '3,99 €',
  price: 3.99,
  currency: 'EUR',
};
const STORE_ERROR = Object.assign(
  new Error('Play Billing failed with responseCode 2'),
  {code: 'ERR_PLAY_BILLING'},
);

/** Local time, because billing boundaries are calendar months in the device's time zone. */
function getNoon(day) {
  return new Date(`${day}T12:00:00`);
}

function createPlaySubscription(productId, purchaseDay) {
  return {
    productId,
    purchaseTimeMs: getNoon(purchaseDay).getTime(),
    willRenew: true,
  };
}

function createAppleSubscription(expirationDay) {
  return {
    ...createPlaySubscription(MONTHLY_ID, '2026-01-01'),
    expirationTimeMs: getNoon(expirationDay).getTime(),
  };
}

function createBilling({connectionType = 'wifi', today = '2026-03-15'} = {}) {
  return createStoreBilling(
    {getTimeMs: () => getNoon(today).getTime()},
    {getConnectionType: async () => connectionType},
  );
}

beforeEach(() => {
  Object.assign(StoreBilling, {
    getProducts: jest.fn().mockResolvedValue([MONTHLY_PRODUCT, YEARLY_PRODUCT]),
    purchaseProduct: jest.fn(),
    getSubscriptions: jest.fn().mockResolvedValue([]),
    syncPurchases: undefined,
    addListener: jest.fn(),
  });
});

describe('getPlans', () => {
  it("returns the store's prices, yearly first", async () => {
    expect(await createBilling().getPlans()).toEqual([
      {...YEARLY_PRODUCT, period: 'year'},
      {...MONTHLY_PRODUCT, period: 'month'},
    ]);
  });

  it('rejects when the store offers no product', async () => {
    StoreBilling.getProducts.mockResolvedValue([]);

    await expect(createBilling().getPlans()).rejects.toThrow('offers none');
  });
});

describe('purchase', () => {
  it.each(['success', 'pending', 'cancelled'])('reports %s', async result => {
    StoreBilling.purchaseProduct.mockResolvedValue(result);

    expect(await createBilling().purchase(YEARLY_ID)).toBe(result);
  });

  it('reports a store failure as error', async () => {
    StoreBilling.purchaseProduct.mockRejectedValue(STORE_ERROR);

    expect(await createBilling().purchase(YEARLY_ID)).toBe('error');
  });

  it('does not sell a second plan to a subscriber', async () => {
    StoreBilling.getSubscriptions.mockResolvedValue([
      createPlaySubscription(MONTHLY_ID, '2026-03-01'),
    ]);

    await createBilling().purchase(YEARLY_ID);

    expect(StoreBilling.purchaseProduct).not.toHaveBeenCalled();
  });
});

describe('getEntitlement', () => {
  it('returns null when a reachable store has no subscription', async () => {
    expect(await createBilling().getEntitlement()).toBeNull();
  });

  it.each([
    ['a current subscription, offline', '2026-04-01', 'none'],
    ['the billing grace period, online', '2026-03-10', 'wifi'],
  ])(
    "returns Apple's date for %s",
    async (_name, expirationDay, connectionType) => {
      StoreBilling.getSubscriptions.mockResolvedValue([
        createAppleSubscription(expirationDay),
      ]);

      expect(await createBilling({connectionType}).getEntitlement()).toEqual({
        productId: MONTHLY_ID,
        expiresAt: getNoon(expirationDay).toISOString(),
        willRenew: true,
      });
    },
  );

  it.each([
    [MONTHLY_ID, '2026-03-15', '2026-03-15', '2026-04-15'],
    [MONTHLY_ID, '2025-06-20', '2026-03-15', '2026-03-20'],
    [MONTHLY_ID, '2026-02-15', '2026-03-15', '2026-04-15'],
    [MONTHLY_ID, '2026-01-31', '2026-02-10', '2026-02-28'],
    [YEARLY_ID, '2024-02-29', '2026-03-15', '2027-02-28'],
  ])(
    'on Play, %s bought %s and read %s expires %s',
    async (productId, purchaseDay, today, expectedDay) => {
      StoreBilling.getSubscriptions.mockResolvedValue([
        createPlaySubscription(productId, purchaseDay),
      ]);

      const {expiresAt} = await createBilling({today}).getEntitlement();

      expect(expiresAt).toBe(getNoon(expectedDay).toISOString());
    },
  );

  it('selects the subscription that lasts longest', async () => {
    StoreBilling.getSubscriptions.mockResolvedValue([
      createPlaySubscription(YEARLY_ID, '2025-03-20'),
      createPlaySubscription(MONTHLY_ID, '2026-03-10'),
    ]);

    const {productId} = await createBilling().getEntitlement();

    expect(productId).toBe(MONTHLY_ID);
  });

  it('includes a purchase that completes during the call', async () => {
    StoreBilling.getSubscriptions
      .mockResolvedValueOnce([])
      .mockResolvedValue([createPlaySubscription(YEARLY_ID, '2026-03-15')]);

    expect(await createBilling().getEntitlement()).not.toBeNull();
  });

  describe.each([
    ['an empty answer', []],
    ['a Play subscription', [createPlaySubscription(MONTHLY_ID, '2026-01-01')]],
    ['a past expiration date', [createAppleSubscription('2026-03-10')]],
  ])('with %s', (_name, subscriptions) => {
    beforeEach(() => {
      StoreBilling.getSubscriptions.mockResolvedValue(subscriptions);
    });

    it('rejects while offline', async () => {
      const billing = createBilling({connectionType: 'none'});

      await expect(billing.getEntitlement()).rejects.toThrow('unreachable');
    });

    it('rejects when the product query fails', async () => {
      StoreBilling.getProducts.mockRejectedValue(STORE_ERROR);

      await expect(createBilling().getEntitlement()).rejects.toBe(STORE_ERROR);
    });
  });
});

describe('restore', () => {
  it("returns a subscription that Apple's sync finds", async () => {
    StoreBilling.syncPurchases = async () => {
      StoreBilling.getSubscriptions.mockResolvedValue([
        createAppleSubscription('2026-04-01'),
      ]);
      return 'success';
    };

    expect(await createBilling().restore()).toMatchObject({
      productId: MONTHLY_ID,
    });
  });

  it("reports a dismissal of Apple's sign-in as a cancelled task", async () => {
    StoreBilling.syncPurchases = async () => 'cancelled';

    await expect(createBilling().restore()).rejects.toThrow(TaskCancelledError);
  });

  it('needs no sync on Play', async () => {
    expect(await createBilling().restore()).toBeNull();
  });
});

it('removes its native listener when unsubscribed', () => {
  const remove = jest.fn();
  StoreBilling.addListener.mockReturnValue({remove});
  const unsubscribe = createBilling().subscribeToChanges(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

it.each([
  ['ios', 'apps.apple.com'],
  ['android', 'play.google.com'],
])('on %s manages the subscription at %s', async (os, expectedHost) => {
  Platform.OS = os;

  await createBilling().openSubscriptionSettings();

  expect(new URL(Linking.openURL.mock.lastCall[0]).host).toBe(expectedHost);
});
