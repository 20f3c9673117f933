/** World coordinates are meters, right-handed, with y pointing up, as in ARKit and ARCore. */
import {
  getCrossProduct,
  getDotProduct,
  invertMatrix,
  multiplyMatrices,
  transposeMatrix,
  type Matrix3,
  type Vector3,
} from '../imaging/geometry/matrix3';
import type {Point, Size} from '../imaging/types';
import {projectVisiblePoint} from './placement';
import {addVectors, scaleVector, subtractVectors} from './vector3';

export interface ArCamera {
  position: Vector3;
  /** Unit vectors. */
  forward: Vector3;
  up: Vector3;
  verticalFieldOfViewRadians: number;
}

export interface VerticalPlane {
  position: Vector3;
  /** Points to either side of the plane, and need not be exactly horizontal. */
  normal: Vector3;
  /** The detected area lies within this distance of `position`. */
  radiusMeters: number;
}

/** The origin of wall coordinates. It turns only about the vertical, so a work hangs upright. */
export interface WallPose {
  position: Vector3;
  /** Counterclockwise from above. At 0 the wall faces +z. */
  yawRadians: number;
}

const DOWN: Vector3 = [0, -1, 0];
/** Detection covers only the textured part of a wall, and people hang works on the plain part. */
const PLANE_MARGIN_METERS = 1.5;

function getRightAxis({yawRadians}: WallPose): Vector3 {
  return [Math.cos(yawRadians), 0, -Math.sin(yawRadians)];
}

function getDistanceMeters(from: Vector3, to: Vector3): number {
  return Math.hypot(...subtractVectors(to, from));
}

/** Returns the pose at `point` of the wall's coordinates. */
export function getPoseAt(wall: WallPose, point: Point): WallPose {
  const offset = addVectors(
    scaleVector(getRightAxis(wall), point.x),
    scaleVector(DOWN, point.y),
  );
  return {...wall, position: addVectors(wall.position, offset)};
}

/** Returns a pinhole camera's homography from the plane that `xAxis` and `yAxis` span at `origin`. */
export function getPlaneToView(
  {origin, xAxis, yAxis}: Record<'origin' | 'xAxis' | 'yAxis', Vector3>,
  {position, forward, up, verticalFieldOfViewRadians}: ArCamera,
  {width, height}: Size,
): Matrix3 {
  const focalLength = height / 2 / Math.tan(verticalFieldOfViewRadians / 2);
  return multiplyMatrices(
    [
      [focalLength, 0, width / 2],
      [0, -focalLength, height / 2],
      [0, 0, 1],
    ],
    [getCrossProduct(forward, up), up, forward],
    transposeMatrix([xAxis, yAxis, subtractVectors(origin, position)]),
  );
}

export function getWallToView(
  wall: WallPose,
  camera: ArCamera,
  viewSize: Size,
): Matrix3 {
  const plane = {origin: wall.position, xAxis: getRightAxis(wall), yAxis: DOWN};
  return getPlaneToView(plane, camera, viewSize);
}

function getFacingPose(
  {position, normal}: VerticalPlane,
  camera: ArCamera,
): WallPose {
  const toCamera = subtractVectors(camera.position, position);
  const [x, , z] = scaleVector(
    normal,
    Math.sign(getDotProduct(normal, toCamera)),
  );
  return {position, yawRadians: Math.atan2(x, z)};
}

/** Returns the pose at `viewPoint` on the nearest wall there, facing the camera's side. */
export function findWallPose(
  viewPoint: Point,
  planes: VerticalPlane[],
  camera: ArCamera,
  viewSize: Size,
): WallPose | null {
  const hits = planes.flatMap(plane => {
    const wall = getFacingPose(plane, camera);
    const viewToWall = invertMatrix(getWallToView(wall, camera, viewSize));
    const point = projectVisiblePoint(viewToWall, viewPoint);
    const maxOffsetMeters = plane.radiusMeters + PLANE_MARGIN_METERS;
    return point && Math.hypot(point.x, point.y) <= maxOffsetMeters
      ? getPoseAt(wall, point)
      : [];
  });
  hits.sort(
    (a, b) =>
      getDistanceMeters(camera.position, a.position) -
      getDistanceMeters(camera.position, b.position),
  );
  return hits[0] ?? null;
}
