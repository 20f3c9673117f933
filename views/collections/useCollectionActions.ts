import {useIntl} from 'react-intl';
import type {Collection} from '../../catalog/types';
import {messages as collectionMessages} from '../../components/collections/messages';
import {useDialogs} from '../../components/sheets/useDialogs';
import {useToasts} from '../../components/toasts/useToasts';
import {commonMessages} from '../../i18n/commonMessages';
import {
  useDeleteCollectionMutation,
  useRenameCollectionMutation,
} from '../../store/collections';
import {messages} from './messages';

/** Returns a function that offers Rename and Delete for a collection. */
export function useCollectionActions({
  id,
  name,
}: Collection): () => Promise<void> {
  const {formatMessage} = useIntl();
  const {chooseOption, confirmAction, promptText} = useDialogs();
  const {showToast, showError} = useToasts();
  const [renameCollection] = useRenameCollectionMutation();
  const [deleteCollection] = useDeleteCollectionMutation();

  async function promptNewName(): Promise<void> {
    await promptText({
      title: formatMessage(messages.renameTitle),
      label: formatMessage(collectionMessages.name),
      initialText: name,
      onSubmit: text =>
        renameCollection({collectionId: id, name: text}).unwrap(),
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.deleteTitle, {name}),
      description: formatMessage(messages.deleteDescription),
      confirmLabel: formatMessage(messages.deleteCollection),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCollection(id).unwrap();
      showToast({
        tone: 'success',
        message: formatMessage(messages.deleted, {name}),
      });
    }
  }

  return async () => {
    const runAction = await chooseOption({
      title: name,
      options: [
        {
          value: promptNewName,
          icon: 'edit',
          label: formatMessage(commonMessages.rename),
        },
        {
          value: confirmDeletion,
          icon: 'trash',
          label: formatMessage(commonMessages.delete),
          isDestructive: true,
        },
      ],
    });
    await runAction?.().catch(showError);
  };
}
