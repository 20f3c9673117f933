import {useState} from 'react';
import type {PhotoImage} from '../../components/corner-editor/usePhotoImage';
import {useServices} from '../../helpers/useServices';
import {estimateWhiteBalance} from '../../imaging/color/estimateWhiteBalance';
import {getHomography, projectPoint} from '../../imaging/geometry/homography';
import {rotateQuad} from '../../imaging/geometry/quad';
import {FULL_FRAME, type Point} from '../../imaging/types';
import type {Hint} from './HintText';
import {messages} from './messages';
import type {CorrectionHistory} from './useCorrectionHistory';

interface Eyedropper {
  /** `null` while the eyedropper is off. */
  eyedropperHint: Hint | null;
  toggleEyedropper(): void;
  /** `point` is normalized to the whole photo after rotation. An unusable sample leaves the eyedropper on. */
  pickWhite(point: Point): void;
}

export function useEyedropper(
  {readColor}: PhotoImage,
  {correction, applyChanges}: CorrectionHistory,
): Eyedropper {
  const {haptics} = useServices();
  const [eyedropperHint, setEyedropperHint] = useState<Hint | null>(null);

  function toggleEyedropper(): void {
    setEyedropperHint(
      eyedropperHint ? null : {kind: 'status', message: messages.pickHint},
    );
  }

  function pickWhite(point: Point): void {
    const rotatedToPhoto = getHomography(
      rotateQuad(FULL_FRAME, correction.rotationDegrees),
    );
    const estimate = estimateWhiteBalance(
      readColor(projectPoint(rotatedToPhoto, point)),
    );
    if (estimate.status === 'ok') {
      haptics.playEffect('success');
      applyChanges(estimate.whiteBalance);
      setEyedropperHint(null);
    } else {
      setEyedropperHint({kind: 'warning', message: messages[estimate.status]});
    }
  }

  return {eyedropperHint, toggleEyedropper, pickWhite};
}
