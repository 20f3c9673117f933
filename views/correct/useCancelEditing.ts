import {useConfirmDiscard} from '../../components/forms/useConfirmDiscard';
import type {Correction} from '../../imaging/types';
import {useNavigation} from '../../navigation/useNavigation';

/** Returns a function that closes the screen, after a confirmation if there are edits. */
export function useCancelEditing(): (
  edits: Correction | null,
) => Promise<void> {
  const {closeScreen} = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  return async edits => {
    if (!edits || (await confirmDiscard())) {
      await closeScreen();
    }
  };
}
