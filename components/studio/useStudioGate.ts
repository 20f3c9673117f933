import {useNavigation} from '../../navigation/useNavigation';
import {useLazyGetStudioStatusQuery} from '../../store/entitlement';
import {isEntitled} from '../../studio/entitlement/entitlement';
import {useToasts} from '../toasts/useToasts';

/** Returns a function that runs `action` now for a subscriber, and otherwise after a purchase in the Paywall. */
export function useStudioGate(): (action: () => unknown) => Promise<void> {
  const {openScreen} = useNavigation();
  const {showError} = useToasts();
  const [readStudioStatus] = useLazyGetStudioStatusQuery();

  return async action => {
    const {data: status, error} = await readStudioStatus();
    if (error) {
      showError(error);
    } else if (status && isEntitled(status)) {
      await action();
    } else {
      await openScreen('Paywall', {onEntitled: action});
    }
  };
}
