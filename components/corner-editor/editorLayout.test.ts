import {getDistance} from '../../imaging/geometry/quad';
import {FULL_FRAME} from '../../imaging/types';
import {
  getEditorLayout,
  getLoupeCenter,
  getPhotoOffset,
  getViewCorners,
  LOUPE_RADIUS_PT,
} from './editorLayout';

const PHOTO_SIZE = {width: 4000, height: 3000};
const VIEW_SIZES = [
  {width: 320, height: 160},
  {width: 390, height: 520},
  {width: 1024, height: 1000},
];

function listTouches({width, height}) {
  const fractions = Array.from({length: 41}, (_value, index) => index / 40);
  return fractions.flatMap(x =>
    fractions.map(y => ({x: x * width, y: y * height})),
  );
}

describe.each(VIEW_SIZES)('in a view of $width × $height pt', viewSize => {
  it('keeps the 48 pt targets of full-frame handles out of the 24 pt back gesture insets', () => {
    const [topLeft, topRight] = getViewCorners(
      getEditorLayout(viewSize, PHOTO_SIZE, 0),
      FULL_FRAME,
    );

    expect(topLeft.x - 24).toBeGreaterThanOrEqual(24);
    expect(topRight.x + 24).toBeLessThanOrEqual(viewSize.width - 24);
  });

  it('keeps the loupe inside the view wherever the finger is', () => {
    const margins = listTouches(viewSize)
      .map(touch => getLoupeCenter(viewSize, touch))
      .flatMap(({x, y}) => [x, y, viewSize.width - x, viewSize.height - y]);

    expect(Math.min(...margins)).toBeGreaterThanOrEqual(LOUPE_RADIUS_PT);
  });

  it('keeps the loupe at least 36 pt from the finger wherever it is', () => {
    const distances = listTouches(viewSize).map(touch =>
      getDistance(getLoupeCenter(viewSize, touch), touch),
    );

    expect(Math.min(...distances) - LOUPE_RADIUS_PT).toBeGreaterThanOrEqual(36);
  });
});

it.each([
  [0, 0.1, 0],
  [90, 0, -0.1],
  [180, -0.1, 0],
  [270, 0, 0.1],
])(
  'maps a drag to the right on a photo turned by %i° to (%d, %d)',
  (rotationDegrees, x, y) => {
    const layout = getEditorLayout(
      {width: 396, height: 600},
      {width: 1000, height: 1000},
      rotationDegrees,
    );

    expect(getPhotoOffset(layout, {x: 30, y: 0})).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  },
);
