import {FULL_FRAME} from '../../imaging/types';

const FOCAL_LENGTH_35MM = 26;
const DISTANCE_IN_LONG_EDGES = 1.4;

/** Models a phone camera that is aimed near the center of a rectangle from an angle. */
export function createPinholeCamera({
  aspectRatio,
  pitchDegrees,
  yawDegrees,
  width = 4032,
  height = 3024,
}) {
  const focalLengthPx =
    (FOCAL_LENGTH_35MM * Math.hypot(width, height)) / Math.hypot(36, 24);
  const pitch = (pitchDegrees * Math.PI) / 180;
  const yaw = (yawDegrees * Math.PI) / 180;
  const longEdge = Math.max(aspectRatio, 1);

  function projectCorner(corner) {
    const planeX = ((corner.x - 0.47) * aspectRatio) / longEdge;
    const planeY = (corner.y - 0.52) / longEdge;
    const pitchedZ = planeY * Math.sin(pitch);
    const x = planeX * Math.cos(yaw) + pitchedZ * Math.sin(yaw);
    const y = planeY * Math.cos(pitch);
    const z =
      DISTANCE_IN_LONG_EDGES -
      planeX * Math.sin(yaw) +
      pitchedZ * Math.cos(yaw);
    return {
      x: 0.5 + (focalLengthPx * x) / z / width,
      y: 0.5 + (focalLengthPx * y) / z / height,
    };
  }

  return {
    photo: {width, height, focalLength35mm: FOCAL_LENGTH_35MM},
    corners: FULL_FRAME.map(projectCorner),
  };
}
