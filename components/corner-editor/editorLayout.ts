import {getHomography, projectPoint} from '../../imaging/geometry/homography';
import {invertMatrix, type Matrix3} from '../../imaging/geometry/matrix3';
import {getDistance, mapQuad} from '../../imaging/geometry/quad';
import {rotateSize, scaleToFit} from '../../imaging/geometry/scaleToFit';
import {
  FULL_FRAME,
  type Point,
  type Quad,
  type RotationDegrees,
  type Size,
} from '../../imaging/types';

/** Relates normalized photo coordinates to points in the editor's view. */
export interface EditorLayout {
  viewSize: Size;
  photoToView: Matrix3;
  viewToPhoto: Matrix3;
}

export const HANDLE_TARGET_PT = 48;
export const LOUPE_RADIUS_PT = 55;

/** A drag that starts this close to a side of the display is the system's back gesture. */
const SYSTEM_GESTURE_INSET_PT = 24;
const LOUPE_MARGIN_PT = 12;
const LOUPE_TOUCH_CLEARANCE_PT = 64;

/** Centers the photo so that the whole target of a handle on its border is inside the view and outside the gesture insets. */
export function getEditorLayout(
  viewSize: Size,
  photoSize: Size,
  rotationDegrees: RotationDegrees,
): EditorLayout {
  const {width, height} = scaleToFit(rotateSize(photoSize, rotationDegrees), {
    width: viewSize.width - HANDLE_TARGET_PT - 2 * SYSTEM_GESTURE_INSET_PT,
    height: viewSize.height - HANDLE_TARGET_PT,
  });
  const frame = mapQuad(FULL_FRAME, ({x, y}) => ({
    x: viewSize.width / 2 + (x - 0.5) * width,
    y: viewSize.height / 2 + (y - 0.5) * height,
  }));
  const photoToView = getHomography(
    mapQuad(
      frame,
      (_corner, index) => frame[(index + rotationDegrees / 90) % 4],
    ),
  );
  return {viewSize, photoToView, viewToPhoto: invertMatrix(photoToView)};
}

export function getViewCorners(
  {photoToView}: EditorLayout,
  corners: Quad,
): Quad {
  'worklet';
  return mapQuad(corners, corner => projectPoint(photoToView, corner));
}

/** Converts a movement in the view to normalized photo coordinates. */
export function getPhotoOffset(
  {viewToPhoto}: EditorLayout,
  viewOffset: Point,
): Point {
  'worklet';
  const from = projectPoint(viewToPhoto, {x: 0, y: 0});
  const to = projectPoint(viewToPhoto, viewOffset);
  return {x: to.x - from.x, y: to.y - from.y};
}

/** The loupe stays at the top, because the hand covers what is below the finger. It moves to the right when the finger comes near. */
export function getLoupeCenter(viewSize: Size, touch: Point): Point {
  'worklet';
  const inset = LOUPE_MARGIN_PT + LOUPE_RADIUS_PT;
  const left = {x: inset, y: inset};
  const right = {x: viewSize.width - inset, y: inset};
  const isLeftCovered =
    touch.x < viewSize.width / 2 &&
    getDistance(left, touch) < LOUPE_RADIUS_PT + LOUPE_TOUCH_CLEARANCE_PT;
  return isLeftCovered ? right : left;
}
