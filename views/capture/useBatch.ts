import {useEffect, useEffectEvent, useState} from 'react';
import type {PendingCapture} from '../../catalog/captures/pendingCaptures';
import {useToasts} from '../../components/toasts/useToasts';
import {useServices} from '../../helpers/useServices';
import {useNavigation} from '../../navigation/useNavigation';
import {
  useListPendingCapturesQuery,
  useStorePhotoMutation,
} from '../../store/pendingCaptures';
import {useDiscardForRetake} from './useDiscardForRetake';
import type {TakenPhoto} from './useShutter';

export interface Batch {
  /** Includes the photos that are still being stored. */
  photoCount: number;
  latestCapture: PendingCapture | undefined;
  isStoring: boolean;
  isOpeningReview: boolean;
  /** Stores the photo in the background. */
  addPhoto: (photo: TakenPhoto) => void;
  /** Deletes the photo, so that the next one replaces it. */
  retakePhoto: (capture: PendingCapture) => void;
  /** Opens the review once every photo is stored. */
  openReview: () => void;
}

export function useBatch(
  resumedBatchId: string | undefined,
  onError: (error: unknown) => void,
): Batch {
  const {createId} = useServices();
  const {replaceScreen} = useNavigation();
  const {showError} = useToasts();
  const [batchId] = useState(() => resumedBatchId ?? createId());
  const {data: captures = [], isFetching} = useListPendingCapturesQuery({
    batchId,
  });
  const [storePhoto] = useStorePhotoMutation();
  const discardForRetake = useDiscardForRetake();
  const [takenIndexes, setTakenIndexes] = useState<number[]>([]);
  const [isOpeningReview, setIsOpeningReview] = useState(false);
  const [storingCount, setStoringCount] = useState(0);
  const batchIndexes = new Set([
    ...captures.map(capture => capture.batchIndex),
    ...takenIndexes,
  ]);

  function removeIndex(batchIndex: number): void {
    setTakenIndexes(current => current.filter(index => index !== batchIndex));
  }

  function retakePhoto({id, batchIndex}: PendingCapture): void {
    discardForRetake(id).then(() => removeIndex(batchIndex), showError);
  }

  async function storeInBatch(photo: TakenPhoto): Promise<void> {
    const batchIndex = Math.max(-1, ...batchIndexes) + 1;
    setTakenIndexes(current => [...current, batchIndex]);
    setStoringCount(count => count + 1);
    try {
      await storePhoto({
        ...photo,
        target: {kind: 'newWork'},
        batchId,
        batchIndex,
      }).unwrap();
    } catch (error) {
      removeIndex(batchIndex);
      // The user stays at the camera to see the error and take the photo again.
      setIsOpeningReview(false);
      onError(error);
    } finally {
      setStoringCount(count => count - 1);
    }
  }

  const showReview = useEffectEvent(() =>
    replaceScreen('BatchReview', {batchId}),
  );
  useEffect(() => {
    if (isOpeningReview && storingCount === 0) {
      showReview();
    }
  }, [isOpeningReview, storingCount]);

  return {
    photoCount: batchIndexes.size,
    latestCapture: captures.at(-1),
    isStoring: storingCount > 0 || isFetching,
    isOpeningReview,
    addPhoto: photo => {
      storeInBatch(photo);
    },
    retakePhoto,
    openReview: () => setIsOpeningReview(true),
  };
}
