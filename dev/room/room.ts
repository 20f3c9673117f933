import type {Rectangle} from '../../imaging/types';
import type {ArCamera, VerticalPlane, WallPose} from '../../wall/wallPose';

/** The simulated wall's origin is on the floor, so heights are negative y values. */
export const WALL_POSE: WallPose = {position: [0, 0, 0], yawRadians: 0};
export const WALL_PLANE: VerticalPlane = {
  position: [0, 1.4, 0],
  normal: [0, 0, 1],
  radiusMeters: 1,
};
export const DOOR_BOUNDS: Rectangle = {
  x: -1.75,
  y: -2.03,
  width: 0.81,
  height: 2.03,
};
export const A4_SHEET_BOUNDS: Rectangle = {
  x: 0.95,
  y: -1.6,
  width: 0.21,
  height: 0.297,
};

const EYE_HEIGHT_METERS = 1.25;

/** Returns a level camera that looks at the middle of the wall, from `angleDegrees` to the right of straight on. */
export function getRoomCamera(
  angleDegrees: number,
  distanceMeters: number,
): ArCamera {
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  return {
    position: [
      distanceMeters * sine,
      EYE_HEIGHT_METERS,
      distanceMeters * cosine,
    ],
    forward: [-sine, 0, -cosine],
    up: [0, 1, 0],
    verticalFieldOfViewRadians: 1.13,
  };
}

/** The photo for trying the photo mode shows both the door and the sheet. */
export const PHOTO_CAMERA = getRoomCamera(25, 3.2);
export const PHOTO_SIZE = {width: 960, height: 1280};
