import {
  applyFrame,
  applyMotionSample,
  clearFrames,
  INITIAL_GUIDANCE_STATE,
  markSceneCaptured,
  rearmAutoCapture,
  toggleEaselReference,
} from './guidanceState';
import {selectTip} from './tips';

const FRAME_INTERVAL_MS = 50;
const GRAY = {red: 128, green: 128, blue: 128};
const FIRST_WORK = {lumaCells: [40, 200, 40, 200], meanColor: GRAY};
const SECOND_WORK = {lumaCells: [40, 40, 200, 200], meanColor: GRAY};

function createSquare(size, centerX = 0.5) {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([x, y]) => ({x: centerX + (x * size) / 2, y: 0.5 + (y * size) / 2}));
}

/** Feeds frames and sensor samples whose first and last are `durationMs` apart. */
function holdConditions(
  durationMs,
  conditions = {},
  initialState = INITIAL_GUIDANCE_STATE,
) {
  const {
    corners = createSquare(0.7),
    glareFraction = 0,
    meanLuminance = 120,
    rotationRate = 0,
    tiltDegrees = 0,
    signature = FIRST_WORK,
  } = conditions;
  const tilt = (tiltDegrees * Math.PI) / 180;
  const sample = {
    gravity: {x: 0, y: -Math.cos(tilt), z: -Math.sin(tilt)},
    rotationRate,
  };
  const analysis = {
    work: corners && {corners, glareFraction, signature},
    histogram: {meanLuminance},
  };
  let state = initialState;
  for (
    let elapsedMs = 0;
    elapsedMs <= durationMs;
    elapsedMs += FRAME_INTERVAL_MS
  ) {
    const timeMs = state.frameTimeMs + FRAME_INTERVAL_MS;
    state = state.hasMotionSensors
      ? applyMotionSample(state, sample, timeMs)
      : state;
    state = applyFrame(state, analysis, timeMs);
  }
  return state;
}

const getTip = (state, dismissals = {}) =>
  selectTip(state.tipOnsets, dismissals, state.frameTimeMs);

describe('tips', () => {
  it.each([
    [{}, null],
    [{corners: null}, 'edges'],
    [{rotationRate: 0.3}, null],
    [{rotationRate: 0.301}, 'motion'],
    [{glareFraction: 0.0199}, null],
    [{glareFraction: 0.02}, 'glare'],
    [{meanLuminance: 50}, null],
    [{meanLuminance: 49.9}, 'lowLight'],
    [{meanLuminance: 0}, 'lowLight'],
  ])('for %j shows %s', (conditions, expectedTip) => {
    expect(getTip(holdConditions(500, conditions))).toBe(expectedTip);
  });

  it.each([
    [{corners: null, rotationRate: 1, meanLuminance: 10}, 'edges'],
    [{rotationRate: 1, glareFraction: 0.5, meanLuminance: 10}, 'motion'],
    [{glareFraction: 0.5, meanLuminance: 10}, 'glare'],
  ])('among %j prefers %s', (conditions, expectedTip) => {
    expect(getTip(holdConditions(500, conditions))).toBe(expectedTip);
  });

  it('shows nothing before 0.5 s', () => {
    expect(getTip(holdConditions(450, {glareFraction: 0.5}))).toBeNull();
  });

  it('starts the delay again after a frame without the condition', () => {
    const interrupted = holdConditions(
      0,
      {},
      holdConditions(450, {glareFraction: 0.5}),
    );

    expect(
      getTip(holdConditions(450, {glareFraction: 0.5}, interrupted)),
    ).toBeNull();
  });

  it.each([
    [59_999, null],
    [60_000, 'glare'],
  ])('%i ms after its dismissal shows %s', (elapsedMs, expectedTip) => {
    const state = holdConditions(500, {glareFraction: 0.5});

    expect(getTip(state, {glare: state.frameTimeMs - elapsedMs})).toBe(
      expectedTip,
    );
  });

  it('shows the next tip when one is dismissed', () => {
    const state = holdConditions(500, {glareFraction: 0.5, meanLuminance: 10});

    expect(getTip(state, {glare: state.frameTimeMs})).toBe('lowLight');
  });
});

describe('framing', () => {
  it.each([
    [0.3, 'small'],
    [0.7, 'complete'],
    [1, 'cutOff'],
  ])('calls a work that spans %d of the frame %s', (size, expectedFraming) => {
    expect(holdConditions(0, {corners: createSquare(size)}).framing).toBe(
      expectedFraming,
    );
  });

  it.each([
    [0.95, 'cutOff'],
    [0.7, 'absent'],
  ])(
    'calls a lost work that spanned %d of the frame %s',
    (size, expectedFraming) => {
      const seen = holdConditions(0, {corners: createSquare(size)});

      expect(holdConditions(0, {corners: null}, seen).framing).toBe(
        expectedFraming,
      );
    },
  );
});

describe('the smoothed outline', () => {
  it('shows under a quarter of the jitter', () => {
    let state = holdConditions(0);
    const offsets = [0.004, -0.004, 0.004, -0.004].map(jitter => {
      state = holdConditions(
        0,
        {corners: createSquare(0.7, 0.5 + jitter)},
        state,
      );
      return Math.abs(state.corners[0].x - 0.15);
    });

    expect(Math.max(...offsets)).toBeLessThan(0.001);
  });

  it('follows a real movement within one frame', () => {
    const state = holdConditions(
      0,
      {corners: createSquare(0.7, 0.55)},
      holdConditions(0),
    );

    expect(state.corners[0].x).toBeCloseTo(0.2, 3);
  });
});

describe('auto-capture', () => {
  it.each([
    [0, 0],
    [500, 0.5],
    [950, 0.95],
    [1000, 1],
  ])('after %i ms has progress %d', (durationMs, expectedProgress) => {
    expect(
      holdConditions(durationMs, {tiltDegrees: 1}).autoCaptureProgress,
    ).toBe(expectedProgress);
  });

  it.each([
    ['tilted', {tiltDegrees: 1.1}],
    ['reflecting', {glareFraction: 0.02}],
    ['absent', {corners: null}],
    ['cut off', {corners: createSquare(1)}],
  ])('does not count while the work is %s', (_name, conditions) => {
    expect(holdConditions(2000, conditions).autoCaptureProgress).toBe(0);
  });

  it('starts again when the outline moves', () => {
    const state = holdConditions(
      100,
      {corners: createSquare(0.7, 0.55)},
      holdConditions(900),
    );

    expect(state.autoCaptureProgress).toBe(0.1);
  });

  it('fires at an easel once its angle is the reference', () => {
    const referenced = toggleEaselReference(
      holdConditions(0, {tiltDegrees: 15}),
    );

    expect(
      holdConditions(1000, {tiltDegrees: 15}, referenced).autoCaptureProgress,
    ).toBe(1);
  });

  it('fires on a stable outline alone on a phone without sensors', () => {
    const state = holdConditions(
      1000,
      {},
      {...INITIAL_GUIDANCE_STATE, hasMotionSensors: false},
    );

    expect(state.autoCaptureProgress).toBe(1);
  });

  it('does not count the time before the camera stopped', () => {
    expect(
      holdConditions(0, {}, clearFrames(holdConditions(950)))
        .autoCaptureProgress,
    ).toBe(0);
  });

  describe('after a photo', () => {
    const captured = markSceneCaptured(holdConditions(1000));

    it('does not fire on the unchanged scene', () => {
      expect(holdConditions(5000, {}, captured).autoCaptureProgress).toBe(0);
    });

    it('does not fire when the same work was briefly out of view', () => {
      const covered = holdConditions(1000, {corners: null}, captured);

      expect(holdConditions(5000, {}, covered).autoCaptureProgress).toBe(0);
    });

    it.each([
      ['pattern', SECOND_WORK],
      ['color', {...FIRST_WORK, meanColor: {red: 190, green: 100, blue: 90}}],
    ])(
      'fires on a work with another %s in the same position',
      (_name, signature) => {
        expect(
          holdConditions(1000, {signature}, captured).autoCaptureProgress,
        ).toBe(1);
      },
    );

    it('fires on the same work for a retake', () => {
      expect(
        holdConditions(1000, {}, rearmAutoCapture(captured))
          .autoCaptureProgress,
      ).toBe(1);
    });
  });
});
