import type {MotionSample} from '../../services/MotionSensors';

/** `pitchDegrees` is how far below the horizon a camera that is square to the surface points. */
export const SURFACES = {
  wall: {imagePath: 'surfaces/plaster-wall.jpg', pitchDegrees: 0},
  easel: {imagePath: 'surfaces/plaster-wall.jpg', pitchDegrees: 15},
  table: {imagePath: 'surfaces/oak-table.jpg', pitchDegrees: 90},
  floor: {imagePath: 'surfaces/concrete-floor.jpg', pitchDegrees: 90},
};

/** With `noWhiteBalanceGains`, the camera cannot restore a white balance lock, as on Android. */
export const CAMERA_FAULTS = [
  'none',
  'noCamera',
  'startFailure',
  'interruption',
  'captureFailure',
  'noMotionSensors',
  'noWhiteBalanceGains',
] as const;

export type CameraFault = (typeof CAMERA_FAULTS)[number];

/** What is in front of the simulated phone, and how it is held. */
export interface Scene {
  /** Relative to dev/sample-artworks, or null for an empty surface. */
  artworkPath: string | null;
  surface: keyof typeof SURFACES;
  /** The camera's pitch away from square. */
  tiltDegrees: number;
  /** At 1, the work touches the border of the main lens's frame. */
  distance: number;
  /** 0 to 1. */
  glare: number;
  /** 0 to 1. */
  light: number;
  /** The color cast that automatic white balance leaves: −1 is blue and 1 is orange. */
  warmth: number;
  /** 0 to 1. */
  shake: number;
  fault: CameraFault;
}

export const DEFAULT_SCENE: Scene = {
  artworkPath: 'harbor-dusk.jpg',
  surface: 'wall',
  tiltDegrees: 0,
  distance: 1.2,
  glare: 0,
  light: 1,
  warmth: 0,
  shake: 0,
  fault: 'none',
};

const FULL_SHAKE_RADIANS_PER_SECOND = 1;

export function getMotionSample(scene: Scene): MotionSample {
  const pitch =
    ((SURFACES[scene.surface].pitchDegrees + scene.tiltDegrees) * Math.PI) /
    180;
  return {
    gravity: {x: 0, y: -Math.cos(pitch), z: -Math.sin(pitch)},
    rotationRate: scene.shake * FULL_SHAKE_RADIANS_PER_SECOND,
  };
}
