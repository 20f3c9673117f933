import {useNavigation} from '../../navigation/useNavigation';
import {useLazyGetStudioStatusQuery} from '../../store/entitlement';
import {isEntitled} from '../../studio/entitlement/entitlement';

/** Returns a function that runs `action` now for a subscriber, and otherwise after a purchase in the Paywall. */
export function useStudioGate(): (action: () => unknown) => Promise<void> {
  const {openScreen} = useNavigation();
  const [readStudioStatus] = useLazyGetStudioStatusQuery();

  return async action => {
    const {data: status} = await readStudioStatus();
    if (status && isEntitled(status)) {
      await action();
    } else {
      await openScreen('Paywall', {onEntitled: action});
    }
  };
}
