import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import type {PendingCapture} from '../../catalog/captures/pendingCaptures';
import {useChooseExit} from '../../components/pending-captures/useChooseExit';
import {useDiscardCaptures} from '../../components/pending-captures/useDiscardCaptures';
import {useFinishSaving} from '../../components/pending-captures/useFinishSaving';
import {useWorkDefaults} from '../../components/pending-captures/useWorkDefaults';
import {useRunWithProgress} from '../../components/sheets/useRunWithProgress';
import {useToasts} from '../../components/toasts/useToasts';
import type {TaskControl} from '../../services/task';
import {useSavePendingCapturesMutation} from '../../store/pendingCaptures';
import {messages} from './messages';

interface BatchActions {
  isSaving: boolean;
  /** These works get their shared details when the review ends, so it must not be left another way. */
  hasSavedWorks: boolean;
  saveBatch(): Promise<void>;
  discardCapture(capture: PendingCapture): Promise<void>;
  requestExit(): Promise<void>;
}

/** The actions that can end the review. They need at least one entry in `captures`. */
export function useBatchActions(
  captures: PendingCapture[],
  earlierWorkIds: string[],
): BatchActions {
  const {formatMessage} = useIntl();
  const {showError} = useToasts();
  const runWithProgress = useRunWithProgress();
  const chooseExit = useChooseExit();
  const discardCaptures = useDiscardCaptures();
  const finishSaving = useFinishSaving();
  const defaults = useWorkDefaults();
  const [savePendingCaptures] = useSavePendingCapturesMutation();
  const [isSaving, setIsSaving] = useState(false);
  // Accumulates across cancelled and failed attempts, so that the form covers every saved work.
  const savedWorkIds = useRef([...earlierWorkIds]);
  const pendingCaptureIds = captures.map(({id}) => id);

  function finishReview(): Promise<void> {
    return finishSaving(savedWorkIds.current, captures[0].target);
  }

  function saveCaptures(control: TaskControl): Promise<void> {
    return savePendingCaptures({
      ...control,
      pendingCaptureIds,
      defaults,
      onSaved: ({workId}) => savedWorkIds.current.push(workId),
    }).unwrap();
  }

  async function saveBatch(): Promise<void> {
    setIsSaving(true);
    try {
      await runWithProgress(
        formatMessage(messages.saving, {count: captures.length}),
        saveCaptures,
      );
      await finishReview();
    } catch (error) {
      showError(error, formatMessage(messages.saveFailed));
      setIsSaving(false);
    }
  }

  async function discardCapture({id, source}: PendingCapture): Promise<void> {
    if ((await discardCaptures([id], source)) && captures.length === 1) {
      await finishReview();
    }
  }

  async function requestExit(): Promise<void> {
    const choice = await chooseExit({unsavedCount: captures.length});
    if (
      choice === 'keep' ||
      (choice === 'discardAll' &&
        (await discardCaptures(pendingCaptureIds, captures[0].source)))
    ) {
      await finishReview();
    }
  }

  return {
    isSaving,
    hasSavedWorks: savedWorkIds.current.length > 0,
    saveBatch,
    discardCapture,
    requestExit,
  };
}
