import {useIntl} from 'react-intl';
import type {Collection} from '../../catalog/types';
import {messages as collectionMessages} from '../../components/collections/messages';
import {usePromptNewCollection} from '../../components/collections/usePromptNewCollection';
import {useDialogs} from '../../components/sheets/useDialogs';
import {useToasts} from '../../components/toasts/useToasts';
import {useListCollectionsQuery} from '../../store/collections';
import {useEditWorksMutation} from '../../store/works';
import {messages} from './messages';

/**
 * Returns a function that asks for a collection to add works to, and resolves with whether
 * anything changed. The works are all in `filteredCollectionId`, so that one offers removal.
 */
export function useChangeCollection(
  filteredCollectionId: string | null,
): (workIds: string[]) => Promise<boolean> {
  const {formatMessage} = useIntl();
  const {chooseOption} = useDialogs();
  const {showToast, showError} = useToasts();
  const {data: collections = []} = useListCollectionsQuery();
  const promptNewCollection = usePromptNewCollection();
  const [editWorks] = useEditWorksMutation();

  async function chooseCollection(): Promise<Collection | undefined> {
    const choice = await chooseOption<Collection | 'new'>({
      title: formatMessage(messages.addToCollection),
      options: [
        {
          value: 'new',
          icon: 'plus',
          label: formatMessage(collectionMessages.newCollection),
        },
        ...collections.map(collection =>
          collection.id === filteredCollectionId
            ? ({
                value: collection,
                icon: 'minus',
                label: formatMessage(messages.removeFromCollection, {
                  name: collection.name,
                }),
              } as const)
            : ({
                value: collection,
                icon: 'stack',
                label: collection.name,
              } as const),
        ),
      ],
    });
    return choice === 'new' ? promptNewCollection() : choice;
  }

  return async workIds => {
    const collection = await chooseCollection();
    if (!collection) {
      return false;
    }
    const isRemoval = collection.id === filteredCollectionId;
    try {
      await editWorks(
        isRemoval
          ? {workIds, removedCollectionIds: [collection.id]}
          : {workIds, addedCollectionIds: [collection.id]},
      ).unwrap();
    } catch (error) {
      showError(error);
      return false;
    }
    showToast({
      tone: 'success',
      message: formatMessage(
        isRemoval ? messages.removedFromCollection : messages.addedToCollection,
        {name: collection.name},
      ),
    });
    return true;
  };
}
