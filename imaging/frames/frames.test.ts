import {encodeCameraFrame} from '../../dev/camera/encodeCameraFrame';
import {FULL_FRAME} from '../types';
import {createFrameAnalyzer} from './createFrameAnalyzer';
import {measureGlareFraction, measureHistogram} from './measureLight';
import {sampleRgbaImage} from './sampleFrame';
import {getUprightFrame} from './uprightFrame';

const WIDTH = 120;
const HEIGHT = 160;
const QUADRANT_COLORS = [
  [200, 40, 40],
  [40, 180, 60],
  [30, 60, 200],
  [255, 255, 255],
];

/** `getColor` receives normalized coordinates. */
function createImage(getColor) {
  const data = new Uint8ClampedArray(4 * WIDTH * HEIGHT);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      data.set(
        getColor((x + 0.5) / WIDTH, (y + 0.5) / HEIGHT),
        4 * (y * WIDTH + x),
      );
    }
  }
  return {data, width: WIDTH, height: HEIGHT};
}

function createGrayFrame(getLuminance, layout?) {
  const image = createImage((x, y) => Array(3).fill(getLuminance(x, y)));
  return getUprightFrame(encodeCameraFrame(image, layout));
}

const QUADRANTS = createImage(
  (x, y) => QUADRANT_COLORS[Math.round(x) + 2 * Math.round(y)],
);

describe('getUprightFrame', () => {
  it.each([
    [
      'up',
      [
        [1, 2, 3, 4],
        [5, 6, 7, 8],
      ],
    ],
    [
      'left',
      [
        [5, 1],
        [6, 2],
        [7, 3],
        [8, 4],
      ],
    ],
    [
      'down',
      [
        [8, 7, 6, 5],
        [4, 3, 2, 1],
      ],
    ],
    [
      'right',
      [
        [4, 8],
        [3, 7],
        [2, 6],
        [1, 5],
      ],
    ],
  ])(
    'turns a padded buffer with orientation %s upright',
    (orientation, expectedRows) => {
      const plane = {
        data: Uint8Array.of(1, 2, 3, 4, 0, 0, 5, 6, 7, 8),
        pixelStride: 1,
        rowStride: 6,
      };

      const {luma} = getUprightFrame({
        width: 4,
        height: 2,
        orientation,
        colorRange: 'full',
        luma: plane,
        chromaBlue: plane,
        chromaRed: plane,
      });

      const rows = Array.from({length: luma.height}, (_row, y) =>
        Array.from(
          {length: luma.width},
          (_column, x) =>
            luma.data[luma.offset + x * luma.columnStride + y * luma.rowStride],
        ),
      );
      expect(rows).toEqual(expectedRows);
    },
  );
});

describe('sampleRgbaImage', () => {
  const layouts = ['up', 'right', 'down', 'left'].flatMap(orientation =>
    ['full', 'video'].flatMap(colorRange =>
      ['interleaved', 'planar'].flatMap(chromaLayout =>
        [0, 24].map(rowPaddingBytes => ({
          orientation,
          colorRange,
          chromaLayout,
          rowPaddingBytes,
        })),
      ),
    ),
  );

  it.each(layouts)('recovers the upright colors from %j', layout => {
    const frame = getUprightFrame(encodeCameraFrame(QUADRANTS, layout));

    const image = sampleRgbaImage(frame, 6 * 8);

    const cornerChannels = [0, 5, 42, 47].flatMap(index => [
      ...image.data.slice(4 * index, 4 * index + 3),
    ]);
    const errors = QUADRANT_COLORS.flat().map((expected, index) =>
      Math.abs(cornerChannels[index] - expected),
    );
    expect(image).toMatchObject({width: 6, height: 8});
    expect(Math.max(...errors)).toBeLessThanOrEqual(2);
  });
});

describe.each(['full', 'video'])('light in the %s range', colorRange => {
  it('measures the mean luminance', () => {
    const frame = createGrayFrame(x => (x < 0.5 ? 20 : 60), {colorRange});

    expect(measureHistogram(frame).meanLuminance).toBeCloseTo(40, 0);
  });

  it('measures clipped shadows and highlights', () => {
    const frame = createGrayFrame(x => [0, 128, 255, 255][Math.floor(4 * x)], {
      colorRange,
    });

    expect(measureHistogram(frame)).toMatchObject({
      clippedShadowFraction: 0.25,
      clippedHighlightFraction: 0.5,
    });
  });

  it.each([
    [249, 0],
    [250, 1],
  ])(
    'gives luminance %i a glare fraction of %i',
    (luminance, expectedFraction) => {
      const frame = createGrayFrame(() => luminance, {colorRange});

      expect(measureGlareFraction(frame, FULL_FRAME)).toBeCloseTo(
        expectedFraction,
      );
    },
  );
});

describe('measureGlareFraction', () => {
  const TRAPEZOID = [
    {x: 0.4, y: 0.2},
    {x: 0.6, y: 0.2},
    {x: 0.8, y: 0.8},
    {x: 0.2, y: 0.8},
  ];

  it('ignores a lamp beside the work', () => {
    const frame = createGrayFrame((x, y) => (x < 0.3 && y < 0.4 ? 255 : 100));

    expect(measureGlareFraction(frame, TRAPEZOID)).toBe(0);
  });

  it('weights a reflection by its area in a tilted work', () => {
    const frame = createGrayFrame((_x, y) => (y < 0.5 ? 255 : 100));

    expect(measureGlareFraction(frame, TRAPEZOID)).toBeCloseTo(3 / 8, 2);
  });
});

describe('the eyedropper', () => {
  it.each([
    [{x: 0.75, y: 0.25}, QUADRANT_COLORS[1]],
    [{x: 0, y: 1}, QUADRANT_COLORS[2]],
  ])('samples the color at %j', (point, [red, green, blue]) => {
    const {colorSample} = createFrameAnalyzer(point)(
      encodeCameraFrame(QUADRANTS),
    );

    expect(
      Math.hypot(
        colorSample.red - red,
        colorSample.green - green,
        colorSample.blue - blue,
      ),
    ).toBeLessThan(2);
  });
});
