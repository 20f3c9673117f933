import {useEffect, useEffectEvent, useState} from 'react';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {useNavigation} from '../../navigation/useNavigation';
import {TaskCancelledError} from '../../services/task';
import {
  useGetStudioStatusQuery,
  usePurchasePlanMutation,
  useRestorePurchaseMutation,
} from '../../store/entitlement';
import {isEntitled} from '../../studio/entitlement/entitlement';

type UnsuccessfulOutcome =
  'pending' | 'cancelled' | 'error' | 'nothingToRestore' | 'restoreFailed';

interface Purchase {
  outcome: UnsuccessfulOutcome | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  startPurchase: (productId: string) => void;
  startRestore: () => void;
}

/** Closes the Paywall and calls `onEntitled` once Studio is active, also when a pending purchase is approved. */
export function usePurchase(onEntitled?: () => void): Purchase {
  const {closeScreen} = useNavigation();
  const isScreenVisible = useIsScreenVisible();
  const {data: status} = useGetStudioStatusQuery();
  const [purchasePlan, {isLoading: isPurchasing}] = usePurchasePlanMutation();
  const [restorePurchase, {isLoading: isRestoring}] =
    useRestorePurchaseMutation();
  const [outcome, setOutcome] = useState<
    UnsuccessfulOutcome | 'success' | null
  >(null);

  // iOS cannot dismiss a modal while the store's sheet is above it.
  const canContinue =
    isScreenVisible &&
    !isPurchasing &&
    !isRestoring &&
    status !== undefined &&
    isEntitled(status);
  const continueAction = useEffectEvent(() => closeScreen().then(onEntitled));
  useEffect(() => {
    if (canContinue) {
      continueAction();
    }
  }, [canContinue]);

  return {
    outcome:
      outcome === 'success' || isPurchasing || isRestoring ? null : outcome,
    isPurchasing,
    isRestoring,
    startPurchase: productId =>
      purchasePlan(productId)
        .unwrap()
        .then(setOutcome, () => setOutcome('error')),
    startRestore: () =>
      restorePurchase()
        .unwrap()
        .then(setOutcome, error =>
          setOutcome(
            error instanceof TaskCancelledError ? null : 'restoreFailed',
          ),
        ),
  };
}
