import {DEFAULT_SCENE} from '../../dev/camera/scene';
import artworks from '../../dev/sample-artworks/artworks.json';
import {hasGlare} from '../../guidance/glare';
import {isSameScene} from '../../guidance/sceneChange';
import {createTestCameraSimulator} from '../../test/createTestCameraSimulator';
import {createFrameAnalyzer} from './createFrameAnalyzer';
import {DETECTION_INTERVAL_MS} from './followOutline';
import {getCornerShift} from './getCornerShift';

const simulator = createTestCameraSimulator();

async function analyzeScene(
  scene,
  {analyzeFrame = createFrameAnalyzer(null), timeMs = 0} = {},
) {
  await simulator.updateScene({...DEFAULT_SCENE, ...scene});
  const onAnalysis = jest.fn();
  const removeListener = simulator.addFrameListener({analyzeFrame, onAnalysis});
  simulator.emitSamples(timeMs);
  removeListener();
  return onAnalysis.mock.lastCall[0];
}

/** The corners of the default 4:3 artwork in the 3:4 frame. */
function getExpectedCorners(distance) {
  const [x, y] = [0.5 / distance, 9 / 32 / distance];
  return [
    {x: 0.5 - x, y: 0.5 - y},
    {x: 0.5 + x, y: 0.5 - y},
    {x: 0.5 + x, y: 0.5 + y},
    {x: 0.5 - x, y: 0.5 + y},
  ];
}

it.each(['wall', 'table', 'floor'])('finds a work on the %s', async surface => {
  const {work} = await analyzeScene({surface, distance: 1.3});

  expect(getCornerShift(work.corners, getExpectedCorners(1.3))).toBeLessThan(
    0.015,
  );
});

it('follows a moving work between detections', async () => {
  const analyzeFrame = createFrameAnalyzer(null);
  await analyzeScene({distance: 1.3}, {analyzeFrame});
  await analyzeScene({distance: 1.26}, {analyzeFrame, timeMs: 33});

  const {work} = await analyzeScene(
    {distance: 1.22},
    {analyzeFrame, timeMs: 66},
  );

  expect(getCornerShift(work.corners, getExpectedCorners(1.22))).toBeLessThan(
    0.012,
  );
});

it('drops the outline as soon as the work is taken away', async () => {
  const analyzeFrame = createFrameAnalyzer(null);
  await analyzeScene({}, {analyzeFrame});

  const {work} = await analyzeScene(
    {artworkPath: null},
    {analyzeFrame, timeMs: 33},
  );

  expect(work).toBeNull();
});

it.each([
  [33, false],
  [DETECTION_INTERVAL_MS, true],
])(
  '%i ms after a detection, runs the detector again: %s',
  async (timeMs, isExpected) => {
    const analyzeFrame = createFrameAnalyzer(null);
    await analyzeScene({artworkPath: null}, {analyzeFrame});

    const {work} = await analyzeScene({}, {analyzeFrame, timeMs});

    expect(work !== null).toBe(isExpected);
  },
);

it('does not take white paper for glare', async () => {
  const {work} = await analyzeScene({
    artworkPath: 'eucalyptus-study.jpg',
    surface: 'table',
  });

  expect(hasGlare(work.glareFraction)).toBe(false);
});

describe('the scene signature', () => {
  it.each([
    {distance: 1.8},
    {tiltDegrees: 10},
    {light: 0.6},
    {shake: 0.3},
    {warmth: 0.6},
  ])('recognizes a work after a change to %j', async change => {
    const before = await analyzeScene({});

    const after = await analyzeScene(change);

    expect(isSameScene(before.work.signature, after.work.signature)).toBe(true);
  });

  it('tells all sample artworks apart', async () => {
    const signatures = [];
    for (const {file} of artworks) {
      const {work} = await analyzeScene({artworkPath: file});
      signatures.push(work.signature);
    }

    const matchCounts = signatures.map(
      signature =>
        signatures.filter(other => isSameScene(signature, other)).length,
    );

    expect(matchCounts).toEqual(artworks.map(() => 1));
  });
});
