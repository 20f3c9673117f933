import {useIntl} from 'react-intl';
import type {Collection} from '../../catalog/types';
import {useCreateCollectionMutation} from '../../store/collections';
import {useDialogs} from '../sheets/useDialogs';
import {messages} from './messages';

/** Returns a function that asks for a name and creates the collection. It resolves with `undefined` on Cancel. */
export function usePromptNewCollection(): () => Promise<
  Collection | undefined
> {
  const {formatMessage} = useIntl();
  const {promptText} = useDialogs();
  const [createCollection] = useCreateCollectionMutation();
  return () =>
    promptText({
      title: formatMessage(messages.newCollection),
      label: formatMessage(messages.name),
      submitLabel: formatMessage(messages.create),
      onSubmit: name => createCollection(name).unwrap(),
    });
}
