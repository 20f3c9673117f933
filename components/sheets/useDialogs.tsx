import {useMemo} from 'react';
import {ConfirmDialog, type ConfirmRequest} from './ConfirmDialog';
import {OptionsDialog, type OptionsRequest} from './OptionsDialog';
import {useShowSheet, type ShowSheet} from './SheetHost';
import {TextDialog, type TextRequest} from './TextDialog';

/** Questions in a bottom sheet. `undefined` means that the user closed it without answering. */
interface Dialogs {
  confirmAction(request: ConfirmRequest): Promise<boolean>;
  chooseOption<const Value>(
    request: OptionsRequest<Value>,
  ): Promise<Value | undefined>;
  promptText<Result>(request: TextRequest<Result>): Promise<Result | undefined>;
}

function createDialogs(showSheet: ShowSheet): Dialogs {
  return {
    confirmAction: async request =>
      (await showSheet<boolean>(closeSheet => (
        <ConfirmDialog {...request} onClose={closeSheet} />
      ))) ?? false,
    chooseOption: request =>
      showSheet(closeSheet => (
        <OptionsDialog {...request} onClose={closeSheet} />
      )),
    // Not dismissible, so that a stray tap cannot discard typed text.
    promptText: request =>
      showSheet(
        closeSheet => <TextDialog {...request} onClose={closeSheet} />,
        {isDismissible: false},
      ),
  };
}

export function useDialogs(): Dialogs {
  const showSheet = useShowSheet();
  return useMemo(() => createDialogs(showSheet), [showSheet]);
}
