import {projectVisiblePoint} from './placement';
import {scaleVector} from './vector3';
import {findWallPose, getPoseAt, getWallToView} from './wallPose';

/** With a field of view of 90°, 1 m at a distance of 2 m spans 200 pt. */
const VIEW_SIZE = {width: 400, height: 800};
const VIEW_CENTER = {x: 200, y: 400};

function createCamera(forward = [0, 0, -1]) {
  return {
    position: [0, 0, 0],
    forward,
    up: [0, 1, 0],
    verticalFieldOfViewRadians: Math.PI / 2,
  };
}

function createPlane(overrides = {}) {
  return {
    position: [0, 0, -2],
    normal: [0, 0, 1],
    radiusMeters: 1,
    ...overrides,
  };
}

function matchVector(vector) {
  return vector.map(value => expect.closeTo(value, 6));
}

describe.each([
  ['+z', [0, 0, 1], [1, 0, 0]],
  ['-z', [0, 0, -1], [-1, 0, 0]],
  ['+x', [1, 0, 0], [0, 0, -1]],
  ['-x', [-1, 0, 0], [0, 0, 1]],
  ['between +x and -z', [0.6, 0, -0.8], [-0.8, 0, -0.6]],
])('a wall that faces %s', (_name, normal, right) => {
  const camera = createCamera(scaleVector(normal, -1));
  const position = scaleVector(normal, -2);

  it.each([1, -1])(
    'turns the work to the camera when the normal has sign %d',
    sign => {
      const plane = createPlane({position, normal: scaleVector(normal, sign)});

      const {yawRadians} = findWallPose(
        VIEW_CENTER,
        [plane],
        camera,
        VIEW_SIZE,
      );

      expect([Math.sin(yawRadians), 0, Math.cos(yawRadians)]).toEqual(
        matchVector(normal),
      );
    },
  );

  it('places the work at the tapped point', () => {
    const plane = createPlane({position, normal});

    const pose = findWallPose({x: 400, y: 300}, [plane], camera, VIEW_SIZE);

    expect(pose.position).toEqual(
      matchVector([position[0] + right[0], 0.5, position[2] + right[2]]),
    );
  });
});

describe('findWallPose', () => {
  it('keeps the work vertical on a plane that leans', () => {
    const plane = createPlane({normal: [0, 0.1, 0.995]});

    const pose = findWallPose(VIEW_CENTER, [plane], createCamera(), VIEW_SIZE);

    expect(getPoseAt(pose, {x: 0, y: -1}).position).toEqual(
      matchVector([0, 1, -2]),
    );
  });

  it('places the work under the tap for a rolled camera at an angle', () => {
    const camera = {...createCamera([0.6, 0, -0.8]), up: [0.48, 0.8, 0.36]};

    const pose = findWallPose(
      {x: 120, y: 300},
      [createPlane()],
      camera,
      VIEW_SIZE,
    );

    const {x, y} = projectVisiblePoint(getWallToView(pose, camera, VIEW_SIZE), {
      x: 0,
      y: 0,
    });
    expect([x, y]).toEqual(matchVector([120, 300]));
  });

  it('chooses the nearer of two walls', () => {
    const planes = [createPlane({position: [0, 0, -5]}), createPlane()];

    const pose = findWallPose(VIEW_CENTER, planes, createCamera(), VIEW_SIZE);

    expect(pose.position).toEqual(matchVector([0, 0, -2]));
  });

  it.each([
    ['behind the camera', {position: [0, 0, 2]}],
    ['detected far from the tap', {position: [3, 0, -2]}],
    ['seen edge-on', {normal: [1, 0, 0], position: [1, 0, -2]}],
  ])('ignores a wall that is %s', (_name, overrides) => {
    const pose = findWallPose(
      VIEW_CENTER,
      [createPlane(overrides)],
      createCamera(),
      VIEW_SIZE,
    );

    expect(pose).toBeNull();
  });
});
