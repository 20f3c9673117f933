import type {AnimationObject} from 'lottie-react-native';
import picture from './picture.json';

// The short property names are those of the Lottie format: p is position,
// a anchor, s scale in percent, r rotation in degrees and o opacity in percent.

export const ANIMATION_SIZE_PT = 320;

const FRAME_RATE = 60;
const PICTURE_APPEARS = [0, 24];
const MARKS_ARRIVE = [30, 66];
const PICTURE_STRAIGHTENS = [84, 132];
const LAST_FRAME = 140;

const PICTURE_PIXELS_PER_PT = 3;
const MARK_GAP_PT = 12;
const MARK_LENGTH_PT = 26;

const SKEW_LAYER_INDEX = 1;
const PLANE_LAYER_INDEX = 2;
const LAYER_TYPES = {image: 2, empty: 3, shape: 4};

function createConstant(value: unknown): object {
  return {a: 0, k: value};
}

function createTransition(
  [startFrame, endFrame]: number[],
  startValue: number[],
  endValue: number[],
): object {
  const easing = {o: {x: 0.4, y: 0}, i: {x: 0.2, y: 1}};
  return {
    a: 1,
    k: [
      {t: startFrame, s: startValue, ...easing},
      {t: endFrame, s: endValue},
    ],
  };
}

function createLayer(properties: object, transform: object): object {
  const identity = {
    p: createConstant([0, 0, 0]),
    a: createConstant([0, 0, 0]),
    s: createConstant([100, 100, 100]),
    r: createConstant(0),
    o: createConstant(100),
  };
  return {
    ip: 0,
    op: LAST_FRAME + 1,
    st: 0,
    sr: 1,
    ks: {...identity, ...transform},
    ...properties,
  };
}

/** `signX` and `signY` are −1 or 1, and select the corner. */
function createMarkLayer(
  index: number,
  signX: number,
  signY: number,
  hexColor: string,
): object {
  const x = signX * (picture.w / PICTURE_PIXELS_PER_PT / 2 + MARK_GAP_PT);
  const y = signY * (picture.h / PICTURE_PIXELS_PER_PT / 2 + MARK_GAP_PT);
  const vertices = [
    [-signX * MARK_LENGTH_PT, 0],
    [0, 0],
    [0, -signY * MARK_LENGTH_PT],
  ];
  const tangents = vertices.map(() => [0, 0]);
  const channels = [1, 3, 5].map(
    offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255,
  );
  const shapes = [
    {
      ty: 'sh',
      ks: createConstant({c: false, v: vertices, i: tangents, o: tangents}),
    },
    {
      ty: 'st',
      c: createConstant([...channels, 1]),
      o: createConstant(100),
      w: createConstant(3),
      lc: 1,
      lj: 1,
      ml: 4,
    },
  ];
  return createLayer(
    {
      nm: 'Corner mark',
      ty: LAYER_TYPES.shape,
      ind: index,
      parent: PLANE_LAYER_INDEX,
      shapes,
    },
    {
      p: createTransition(MARKS_ARRIVE, [x * 1.25, y * 1.25, 0], [x, y, 0]),
      o: createTransition(MARKS_ARRIVE, [0], [100]),
    },
  );
}

/** A skewed picture appears, four corner marks find it, and it straightens. */
export function createWelcomeAnimation(
  markHexColor: string,
  showsOnlyLastFrame: boolean,
): AnimationObject {
  const center = ANIMATION_SIZE_PT / 2;
  const pictureScale = 100 / PICTURE_PIXELS_PER_PT;
  return {
    v: '5.7.0',
    fr: FRAME_RATE,
    ip: showsOnlyLastFrame ? LAST_FRAME - 2 : 0,
    op: LAST_FRAME,
    w: ANIMATION_SIZE_PT,
    h: ANIMATION_SIZE_PT,
    assets: [picture],
    layers: [
      // Lottie on iOS cannot skew a layer. An uneven scale between two rotations has that effect.
      createLayer(
        {nm: 'Skew', ty: LAYER_TYPES.empty, ind: SKEW_LAYER_INDEX},
        {
          p: createConstant([center, center, 0]),
          r: createTransition(PICTURE_STRAIGHTENS, [36], [45]),
          s: createTransition(
            PICTURE_STRAIGHTENS,
            [76, 94, 100],
            [100, 100, 100],
          ),
        },
      ),
      createLayer(
        {
          nm: 'Plane',
          ty: LAYER_TYPES.empty,
          ind: PLANE_LAYER_INDEX,
          parent: SKEW_LAYER_INDEX,
        },
        {r: createConstant(-45)},
      ),
      createMarkLayer(3, -1, -1, markHexColor),
      createMarkLayer(4, 1, -1, markHexColor),
      createMarkLayer(5, 1, 1, markHexColor),
      createMarkLayer(6, -1, 1, markHexColor),
      createLayer(
        {
          nm: 'Picture',
          ty: LAYER_TYPES.image,
          ind: 7,
          parent: PLANE_LAYER_INDEX,
          refId: picture.id,
        },
        {
          a: createConstant([picture.w / 2, picture.h / 2, 0]),
          s: createConstant([pictureScale, pictureScale, 100]),
          o: createTransition(PICTURE_APPEARS, [0], [100]),
        },
      ),
    ],
  };
}
