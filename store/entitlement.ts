import {Mutex} from 'async-mutex';
import {AppState} from 'react-native';
import type {Plan, PurchaseResult} from '../services/BillingService';
import {
  getStudioStatus,
  saveEntitlement,
  type StudioStatus,
} from '../studio/entitlement/entitlement';
import {api, createQueryFn} from './api';
import type {AppContext} from './AppContext';
import type {AppStore} from './store';

/** Keeps a slow answer from before a purchase from replacing the answer after it. */
const verificationMutex = new Mutex();

function refreshEntitlement({catalog, services}: AppContext): Promise<void> {
  return verificationMutex.runExclusive(async () =>
    saveEntitlement(catalog, await services.billing.getEntitlement()),
  );
}

const entitlementApi = api.injectEndpoints({
  endpoints: build => ({
    // The status depends on the time, so it does not outlive its screen.
    getStudioStatus: build.query<StudioStatus, void>({
      queryFn: createQueryFn(({catalog}) => getStudioStatus(catalog)),
      providesTags: ['Entitlement'],
      keepUnusedDataFor: 0,
    }),
    listPlans: build.query<Plan[], void>({
      queryFn: createQueryFn(({services}) => services.billing.getPlans()),
    }),
    // When the store cannot be reached this fails, and the stored entitlement stands.
    verifyEntitlement: build.mutation<void, void>({
      queryFn: createQueryFn(refreshEntitlement),
      invalidatesTags: ['Entitlement'],
    }),
    purchasePlan: build.mutation<PurchaseResult, string>({
      queryFn: createQueryFn(async (context, productId) => {
        const result = await context.services.billing.purchase(productId);
        if (result === 'success') {
          await refreshEntitlement(context);
        }
        return result;
      }),
      invalidatesTags: ['Entitlement'],
    }),
    restorePurchase: build.mutation<'success' | 'nothingToRestore', void>({
      queryFn: createQueryFn(async ({catalog, services}) => {
        const entitlement = await services.billing.restore();
        await verificationMutex.runExclusive(() =>
          saveEntitlement(catalog, entitlement),
        );
        return entitlement ? 'success' : 'nothingToRestore';
      }),
      invalidatesTags: ['Entitlement'],
    }),
  }),
});

export const {
  useGetStudioStatusQuery,
  useLazyGetStudioStatusQuery,
  useListPlansQuery,
  usePurchasePlanMutation,
  useRestorePurchaseMutation,
} = entitlementApi;

/** Asks the store at launch, on return to the foreground, and when it reports a change. */
export function startEntitlementVerification(
  store: AppStore,
  {services}: AppContext,
): () => void {
  function verifyEntitlement(): void {
    store.dispatch(
      entitlementApi.endpoints.verifyEntitlement.initiate(undefined, {
        track: false,
      }),
    );
  }

  verifyEntitlement();
  const unsubscribeFromStore =
    services.billing.subscribeToChanges(verifyEntitlement);
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      verifyEntitlement();
    }
  });
  return () => {
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
}
