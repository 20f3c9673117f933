import type {Point, RotationDegrees} from '../imaging/types';
import type {Vector3} from '../services/MotionSensors';

const LEVEL_TOLERANCE_DEGREES = 1;

type LevelSurface = 'wall' | 'table' | 'easel';

export interface Level {
  surface: LevelSurface;
  /** Rounded to 0.1°, so that the readout and `isLevel` always agree. */
  tiltDegrees: number;
  isLevel: boolean;
  /** The tilt in degrees along the screen's axes. It points to the raised side, as a bubble does. */
  bubbleOffset: Point;
}

interface Posture {
  surface: LevelSurface;
  /** The direction of gravity when the phone is square to the surface. */
  gravity: Vector3;
  /** The clockwise rotation that makes a photo taken in this posture upright. */
  rotationDegrees: RotationDegrees;
}

const POSTURES: Posture[] = [
  {surface: 'table', gravity: {x: 0, y: 0, z: -1}, rotationDegrees: 0},
  {surface: 'wall', gravity: {x: 0, y: -1, z: 0}, rotationDegrees: 0},
  {surface: 'wall', gravity: {x: 1, y: 0, z: 0}, rotationDegrees: 90},
  {surface: 'wall', gravity: {x: 0, y: 1, z: 0}, rotationDegrees: 180},
  {surface: 'wall', gravity: {x: -1, y: 0, z: 0}, rotationDegrees: 270},
];

function getAlignment(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function normalizeVector({x, y, z}: Vector3): Vector3 {
  const length = Math.hypot(x, y, z) || 1;
  return {x: x / length, y: y / length, z: z / length};
}

function findNearestPosture(gravity: Vector3): Posture {
  return POSTURES.reduce((nearest, posture) =>
    getAlignment(posture.gravity, gravity) >
    getAlignment(nearest.gravity, gravity)
      ? posture
      : nearest,
  );
}

/**
 * Applies to `gravity` the shortest rotation that lays `reference` flat, screen up, and returns
 * the angle of the raised side on the screen. Both are unit vectors.
 */
function getBubbleAngle(gravity: Vector3, reference: Vector3): number {
  const factor =
    (getAlignment(gravity, reference) - gravity.z) /
    Math.max(1 - reference.z, Number.EPSILON);
  return Math.atan2(
    gravity.y - factor * reference.y,
    factor * reference.x - gravity.x,
  );
}

/** Measures the tilt from `easelGravity`, or without one from the nearer of vertical and horizontal. */
export function getLevel(
  gravity: Vector3,
  easelGravity: Vector3 | null,
): Level {
  const posture = findNearestPosture(gravity);
  const direction = normalizeVector(gravity);
  const reference = normalizeVector(easelGravity ?? posture.gravity);
  const cosine = Math.min(1, Math.max(-1, getAlignment(direction, reference)));
  const tiltDegrees = Math.round((Math.acos(cosine) * 1800) / Math.PI) / 10;
  const bubbleAngle = getBubbleAngle(direction, reference);
  return {
    surface: easelGravity ? 'easel' : posture.surface,
    tiltDegrees,
    isLevel: tiltDegrees <= LEVEL_TOLERANCE_DEGREES,
    bubbleOffset: {
      x: tiltDegrees * Math.cos(bubbleAngle),
      y: tiltDegrees * Math.sin(bubbleAngle),
    },
  };
}

/** Returns the rotation that a photo needs when the phone was turned but its interface stayed in portrait. */
export function getUprightRotation(gravity: Vector3): RotationDegrees {
  return findNearestPosture(gravity).rotationDegrees;
}
