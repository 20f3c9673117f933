import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useChooseExit} from '../../components/pending-captures/useChooseExit';
import {useDiscardCaptures} from '../../components/pending-captures/useDiscardCaptures';
import {useFinishSaving} from '../../components/pending-captures/useFinishSaving';
import {useWorkDefaults} from '../../components/pending-captures/useWorkDefaults';
import {useToasts} from '../../components/toasts/useToasts';
import type {Correction} from '../../imaging/types';
import {useNavigation} from '../../navigation/useNavigation';
import {
  useSavePendingCaptureMutation,
  useUpdatePendingCorrectionMutation,
} from '../../store/pendingCaptures';
import {useGetPendingCaptureQuery} from '../../store/photos';
import {EditorLoader} from './EditorLoader';
import {EditorPlaceholder} from './EditorPlaceholder';
import {messages} from './messages';

/** Corrects and saves the pending captures of one batch, one after another. */
export function SaveMode({
  pendingCaptureIds,
}: {
  pendingCaptureIds: string[];
}): ReactElement {
  const {formatMessage} = useIntl();
  const {replaceScreen} = useNavigation();
  const {showError} = useToasts();
  const chooseExit = useChooseExit();
  const discardCaptures = useDiscardCaptures();
  const finishSaving = useFinishSaving();
  const defaults = useWorkDefaults();
  const [savePendingCapture] = useSavePendingCaptureMutation();
  const [updatePendingCorrection] = useUpdatePendingCorrectionMutation();
  const [index, setIndex] = useState(0);
  const [savedWorkIds, setSavedWorkIds] = useState<string[]>([]);
  const pendingCaptureId = pendingCaptureIds[index];
  const {
    currentData: capture,
    error,
    refetch,
  } = useGetPendingCaptureQuery(pendingCaptureId);

  const position = {number: index + 1, count: pendingCaptureIds.length};
  if (!capture) {
    return (
      <EditorPlaceholder position={position} error={error} onRetry={refetch} />
    );
  }

  const {analysis, batchId, source, target} = capture;
  const unsavedIds = pendingCaptureIds.slice(index);
  const hasNextPhoto = unsavedIds.length > 1;

  async function showNextPhoto(workIds: string[]): Promise<void> {
    if (hasNextPhoto) {
      setSavedWorkIds(workIds);
      setIndex(index + 1);
    } else {
      await finishSaving(workIds, target);
    }
  }

  async function savePhoto(correction: Correction): Promise<void> {
    const {workId} = await savePendingCapture({
      pendingCaptureId,
      correction,
      defaults,
    }).unwrap();
    await showNextPhoto([...savedWorkIds, workId]);
  }

  /** A failure does not block leaving, which the user must do to free storage. */
  async function storeEdits(correction: Correction | null): Promise<void> {
    if (correction) {
      await updatePendingCorrection({pendingCaptureId, correction})
        .unwrap()
        .catch(updateError =>
          showError(updateError, formatMessage(messages.editsNotKept)),
        );
    }
  }

  async function requestExit(edits: Correction | null): Promise<void> {
    const choice = await chooseExit({
      unsavedCount: unsavedIds.length,
      canDiscardCurrent: hasNextPhoto,
    });
    if (choice === 'keep') {
      await storeEdits(edits);
      await finishSaving(savedWorkIds, target);
    } else if (
      choice === 'discardCurrent' &&
      (await discardCaptures([pendingCaptureId], source))
    ) {
      await showNextPhoto(savedWorkIds);
    } else if (
      choice === 'discardAll' &&
      (await discardCaptures(unsavedIds, source))
    ) {
      await finishSaving(savedWorkIds, target);
    }
  }

  async function openReview(edits: Correction | null): Promise<void> {
    await storeEdits(edits);
    await replaceScreen('BatchReview', {batchId, savedWorkIds});
  }

  return (
    <EditorLoader
      key={pendingCaptureId}
      subject={{pendingCaptureId}}
      analysis={analysis}
      position={position}
      onSave={savePhoto}
      onCancel={requestExit}
      onReviewAll={hasNextPhoto ? openReview : undefined}
    />
  );
}
