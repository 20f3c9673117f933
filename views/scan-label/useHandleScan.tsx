import {useRef} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useShowSheet} from '../../components/sheets/SheetHost';
import {SheetTitle} from '../../components/sheets/SheetTitle';
import {useDialogs} from '../../components/sheets/useDialogs';
import {useToasts} from '../../components/toasts/useToasts';
import {useRestoreWork} from '../../components/works/useRestoreWork';
import {useServices} from '../../helpers/useServices';
import {useNavigation} from '../../navigation/useNavigation';
import {useResolveScannedCodeMutation} from '../../store/documents';
import type {ScanResult} from '../../studio/documents/resolveScannedCode';
import {messages} from './messages';

/** After a notice closes, its code is usually still in view. */
const REPEAT_DELAY_MS = 2500;

/** Returns the scanner's handler, which opens the work of a code or explains why it cannot. */
export function useHandleScan(): (text: string) => Promise<void> {
  const {formatMessage} = useIntl();
  const {clock, haptics} = useServices();
  const {replaceScreen} = useNavigation();
  const {confirmAction} = useDialogs();
  const {showError} = useToasts();
  const showSheet = useShowSheet();
  const restoreWork = useRestoreWork();
  const [resolveCode] = useResolveScannedCodeMutation();
  const isHandling = useRef(false);
  const previousScan = useRef({text: '', endTimeMs: -Infinity});

  function showNotice(title: string, description: string): Promise<void> {
    return showSheet(closeSheet => (
      <>
        <SheetTitle title={title} description={description} />
        <Button
          label={formatMessage(messages.scanAgain)}
          onPress={closeSheet}
        />
      </>
    ));
  }

  async function offerRestore(workId: string, title: string): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.trashedTitle),
      description: formatMessage(messages.trashedDescription, {title}),
      confirmLabel: formatMessage(messages.restore),
      cancelLabel: formatMessage(messages.scanAgain),
    });
    return isConfirmed && restoreWork(workId);
  }

  async function presentResult(result: ScanResult): Promise<void> {
    if (result.status === 'foreign') {
      return showNotice(
        formatMessage(messages.foreignTitle),
        formatMessage(messages.foreignDescription),
      );
    }
    const {status, workId, title} = result;
    if (status === 'unknown') {
      return showNotice(
        formatMessage(messages.unknownTitle),
        formatMessage(messages.unknownDescription, {title}),
      );
    }
    if (status === 'found' || (await offerRestore(workId, title))) {
      haptics.playEffect('success');
      await replaceScreen('WorkDetail', {workId});
    }
  }

  return async text => {
    const previous = previousScan.current;
    const isRepeat =
      text === previous.text &&
      clock.getTimeMs() - previous.endTimeMs < REPEAT_DELAY_MS;
    if (isHandling.current || isRepeat) {
      return;
    }
    isHandling.current = true;
    await resolveCode(text).unwrap().then(presentResult).catch(showError);
    previousScan.current = {text, endTimeMs: clock.getTimeMs()};
    isHandling.current = false;
  };
}
