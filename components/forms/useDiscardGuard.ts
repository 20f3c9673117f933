import {useBackButton} from '../../navigation/useBackButton';
import {useConfirmDiscard} from './useConfirmDiscard';

/**
 * Returns a function that calls `leaveScreen`, after asking if there are unsaved
 * changes. Android's back button does the same.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  leaveScreen: () => void,
): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();

  async function requestLeave(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      leaveScreen();
    }
  }

  useBackButton(requestLeave);
  return requestLeave;
}
