import type {ViroAnchor} from '@reactvision/react-viro';
import type {TrackingSample} from '../../../wall/tracking';
import type {VerticalPlane} from '../../../wall/wallPose';

const STATES: Record<number, TrackingSample['state']> = {
  1: 'unavailable',
  2: 'limited',
  3: 'normal',
};

/** Reason 4 is in Viro's native header, but not in its TypeScript enum. */
const REASONS: Partial<Record<number, TrackingSample['reason']>> = {
  2: 'excessiveMotion',
  3: 'insufficientFeatures',
  4: 'insufficientLight',
};

export function convertTracking(
  state: number,
  reason: number,
): Pick<TrackingSample, 'state' | 'reason'> {
  return {state: STATES[state], reason: REASONS[reason] ?? 'none'};
}

/**
 * A plane's normal is its local y axis. `VROQuaternion::toEuler` produces the angles for
 * Rz · Ry · Rx, although a comment in `ViroARPlaneSelector` gives the opposite order.
 */
export function convertPlane({
  position,
  rotation,
  width = 0,
  height = 0,
}: ViroAnchor): VerticalPlane {
  const radians = rotation.map(degrees => (degrees * Math.PI) / 180);
  const [sinX, sinY, sinZ] = radians.map(Math.sin);
  const [cosX, cosY, cosZ] = radians.map(Math.cos);
  return {
    position,
    normal: [
      sinX * sinY * cosZ - cosX * sinZ,
      sinX * sinY * sinZ + cosX * cosZ,
      sinX * cosY,
    ],
    // ARKit leaves an anchor where the plane was first seen, which can be a corner of its final extent.
    radiusMeters: Math.hypot(width, height),
  };
}
