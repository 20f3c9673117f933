import {useIntl} from 'react-intl';
import type {DialogOption} from '../sheets/OptionsDialog';
import {useDialogs} from '../sheets/useDialogs';
import {messages} from './messages';

type ExitChoice = 'keep' | 'discardCurrent' | 'discardAll';

interface ExitRequest {
  unsavedCount: number;
  /** Also offers to discard only the photo on screen. */
  canDiscardCurrent?: boolean;
}

/** Returns a function that asks what should happen to unsaved photos. `undefined` means that the user stays. */
export function useChooseExit(): (
  request: ExitRequest,
) => Promise<ExitChoice | undefined> {
  const {formatMessage} = useIntl();
  const {chooseOption} = useDialogs();

  return ({unsavedCount: count, canDiscardCurrent}) => {
    const discardChoices = canDiscardCurrent
      ? (['discardCurrent', 'discardAll'] as const)
      : (['discardAll'] as const);
    return chooseOption<ExitChoice>({
      title: formatMessage(messages.unsavedTitle, {count}),
      options: [
        {
          value: 'keep',
          icon: 'archive',
          label: formatMessage(messages.keep),
          description: formatMessage(messages.keepDescription),
        },
        ...discardChoices.map((value): DialogOption<ExitChoice> => ({
          value,
          icon: 'trash',
          label: formatMessage(messages[value], {count}),
          isDestructive: true,
        })),
      ],
    });
  };
}
