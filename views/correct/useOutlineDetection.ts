import {useState} from 'react';
import {useToasts} from '../../components/toasts/useToasts';
import type {Quad} from '../../imaging/types';
import {useDetectOutlinesMutation} from '../../store/photos';
import {getNextOutlineIndex} from './getNextOutlineIndex';
import type {Hint} from './HintText';
import {messages} from './messages';
import {hasChanges, type CorrectionHistory} from './useCorrectionHistory';

interface OutlineDetection {
  isDetecting: boolean;
  /** Describes the last detection until the corners change. */
  detectionHint: Hint | null;
  selectNextOutline(): Promise<void>;
}

/** Detects the photo's outlines on first use, and steps inward through them. */
export function useOutlineDetection(
  rawPath: string,
  {correction, applyChanges}: CorrectionHistory,
): OutlineDetection {
  const {showError} = useToasts();
  const [detectOutlines, {data: knownOutlines, isLoading}] =
    useDetectOutlinesMutation();
  const [result, setResult] = useState<{corners: Quad; hint: Hint} | null>(
    null,
  );

  function applyNextOutline(outlines: Quad[]): void {
    if (outlines.length === 0) {
      setResult({
        corners: correction.corners,
        hint: {kind: 'warning', message: messages.noOutline},
      });
      return;
    }
    const index = getNextOutlineIndex(outlines, correction.corners);
    const corners = outlines[index];
    const values = {number: index + 1, count: outlines.length};
    applyChanges({corners});
    setResult({
      corners,
      hint: {kind: 'status', message: messages.outlineFound, values},
    });
  }

  async function selectNextOutline(): Promise<void> {
    try {
      applyNextOutline(
        knownOutlines ?? (await detectOutlines(rawPath).unwrap()),
      );
    } catch (error) {
      showError(error);
    }
  }

  const isResultCurrent =
    result && !hasChanges(correction, {corners: result.corners});
  return {
    isDetecting: isLoading,
    detectionHint: isResultCurrent ? result.hint : null,
    selectNextOutline,
  };
}
