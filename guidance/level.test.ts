import {getLevel, getUprightRotation} from './level';

/** Pitch 0 faces a wall and 90 a table. A positive roll lowers the phone's right side. */
function getGravity(pitchDegrees, rollDegrees = 0) {
  const pitch = (pitchDegrees * Math.PI) / 180;
  const roll = (rollDegrees * Math.PI) / 180;
  return {
    x: Math.cos(pitch) * Math.sin(roll),
    y: -Math.cos(pitch) * Math.cos(roll),
    z: -Math.sin(pitch),
  };
}

it.each([
  [0, 0, 'wall', 0],
  [-3.2, 0, 'wall', 3.2],
  [0, 2, 'wall', 2],
  [2, 90, 'wall', 2],
  [44, 0, 'wall', 44],
  [46, 0, 'table', 44],
  [93, 0, 'table', 3],
  [90, 0, 'table', 0],
])(
  'reads pitch %d° and roll %d° as a %s at %d°',
  (pitch, roll, surface, tiltDegrees) => {
    expect(getLevel(getGravity(pitch, roll), null)).toMatchObject({
      surface,
      tiltDegrees,
    });
  },
);

it.each([
  [1, true],
  [-1, true],
  [1.1, false],
  [-1.1, false],
  [89, true],
  [88.9, false],
])('at pitch %d°, is level: %s', (pitch, isLevel) => {
  expect(getLevel(getGravity(pitch), null).isLevel).toBe(isLevel);
});

it('measures from the reference of an easel', () => {
  expect(getLevel(getGravity(15.5), getGravity(15))).toMatchObject({
    surface: 'easel',
    tiltDegrees: 0.5,
    isLevel: true,
  });
});

it.each([
  ['the top edge is raised over a table', getGravity(87), null, [0, -3]],
  ['the right edge is lowered over a table', getGravity(87, 90), null, [-3, 0]],
  ['the camera points up at a wall', getGravity(-3), null, [0, -3]],
  ['the right edge is lowered at a wall', getGravity(0, 3), null, [-3, 0]],
  ['a sideways camera points up at a wall', getGravity(-3, 90), null, [-3, 0]],
  ['the camera points below an easel', getGravity(18), getGravity(15), [0, 3]],
])(
  'moves the bubble to the high side when %s',
  (_name, gravity, easelGravity, [x, y]) => {
    expect(getLevel(gravity, easelGravity).bubbleOffset).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  },
);

it.each([
  [0, 0, 0],
  [0, 90, 90],
  [15, -90, 270],
  [0, 180, 180],
  [85, 90, 0],
])(
  'rotates a photo at pitch %d° and roll %d° by %d°',
  (pitch, roll, expectedDegrees) => {
    expect(getUprightRotation(getGravity(pitch, roll))).toBe(expectedDegrees);
  },
);
