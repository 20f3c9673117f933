import {skipToken} from '@reduxjs/toolkit/query/react';
import {useIntl} from 'react-intl';
import type {Collection} from '../../catalog/types';
import {CollectionDialog} from '../../components/collections/CollectionDialog';
import {messages as collectionMessages} from '../../components/collections/messages';
import {usePromptNewCollection} from '../../components/collections/usePromptNewCollection';
import type {DialogOption} from '../../components/sheets/OptionsDialog';
import {useShowSheet} from '../../components/sheets/SheetHost';
import {useFindCollectionQuery} from '../../store/collections';
import {messages} from './messages';
import {useEditMembership} from './useEditMembership';

type Command = 'create' | 'remove';

/**
 * Returns a function that asks for a collection to add works to, and resolves with whether
 * anything changed. It also offers to remove the works from `filteredCollectionId`.
 */
export function useChangeCollection(
  filteredCollectionId: string | null,
): (workIds: string[]) => Promise<boolean> {
  const {formatMessage} = useIntl();
  const showSheet = useShowSheet();
  const {currentData: filteredCollection} = useFindCollectionQuery(
    filteredCollectionId ?? skipToken,
  );
  const promptNewCollection = usePromptNewCollection();
  const editMembership = useEditMembership();

  function getCommandOptions(): DialogOption<Command>[] {
    const options: DialogOption<Command>[] = [
      {
        value: 'create',
        icon: 'plus',
        label: formatMessage(collectionMessages.newCollection),
      },
    ];
    if (filteredCollection) {
      options.push({
        value: 'remove',
        icon: 'minus',
        label: formatMessage(messages.removeFromCollection, {
          name: filteredCollection.name,
        }),
      });
    }
    return options;
  }

  return async workIds => {
    const choice = await showSheet<Collection | Command>(closeSheet => (
      <CollectionDialog
        title={formatMessage(messages.addToCollection)}
        leadingOptions={getCommandOptions()}
        onClose={closeSheet}
      />
    ));
    if (choice === 'remove') {
      return filteredCollection
        ? editMembership('remove', filteredCollection, workIds)
        : false;
    }
    const collection =
      choice === 'create' ? await promptNewCollection() : choice;
    return collection ? editMembership('add', collection, workIds) : false;
  };
}
