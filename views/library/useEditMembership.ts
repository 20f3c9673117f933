import {useIntl} from 'react-intl';
import type {Collection} from '../../catalog/types';
import {useToasts} from '../../components/toasts/useToasts';
import {useEditWorksMutation} from '../../store/works';
import {messages} from './messages';

type EditMembership = (
  operation: 'add' | 'remove',
  collection: Collection,
  workIds: string[],
) => Promise<boolean>;

/** Returns a function that adds works to a collection or removes them, shows the outcome, and resolves with whether it succeeded. */
export function useEditMembership(): EditMembership {
  const {formatMessage} = useIntl();
  const {showToast, showError} = useToasts();
  const [editWorks] = useEditWorksMutation();

  return async (operation, {id, name}, workIds) => {
    const isRemoval = operation === 'remove';
    try {
      await editWorks(
        isRemoval
          ? {workIds, removedCollectionIds: [id]}
          : {workIds, addedCollectionIds: [id]},
      ).unwrap();
    } catch (error) {
      showError(error);
      return false;
    }
    showToast({
      tone: 'success',
      message: formatMessage(
        isRemoval ? messages.removedFromCollection : messages.addedToCollection,
        {name},
      ),
    });
    return true;
  };
}
