import type {ViroARSceneNavigator} from '@reactvision/react-viro';
import {PixelRatio} from 'react-native';
import {getDotProduct, type Vector3} from '../../../imaging/geometry/matrix3';
import type {Size} from '../../../imaging/types';
import {subtractVectors} from '../../../wall/vector3';

export type SceneNavigator = ViroARSceneNavigator['arSceneNavigator'];

interface ScreenshotResult {
  success: boolean;
  /** A path, despite its name. */
  url?: string | null;
  errorCode: number;
}

const NEAR_PLANE_DEPTH = 0;
const FAR_PLANE_DEPTH = 1;

/** Viro does not report the field of view, so this measures the angle between the view's top and bottom edges. */
export async function measureFieldOfViewRadians(
  navigator: SceneNavigator,
  viewSize: Size,
): Promise<number> {
  // `unproject` takes physical pixels.
  const centerX = (viewSize.width / 2) * PixelRatio.get();
  const height = viewSize.height * PixelRatio.get();
  const [eye, top, bottom]: {position: Vector3}[] = await Promise.all([
    navigator.unproject([centerX, height / 2, NEAR_PLANE_DEPTH]),
    navigator.unproject([centerX, 0, FAR_PLANE_DEPTH]),
    navigator.unproject([centerX, height, FAR_PLANE_DEPTH]),
  ]);
  const topRay = subtractVectors(top.position, eye.position);
  const bottomRay = subtractVectors(bottom.position, eye.position);
  const radians = Math.acos(
    getDotProduct(topRay, bottomRay) /
      (Math.hypot(...topRay) * Math.hypot(...bottomRay)),
  );
  // The renderer returns the zero vector for a point that it cannot unproject.
  if (Number.isNaN(radians)) {
    throw new Error(
      `Cannot unproject a view of ${viewSize.width} × ${viewSize.height} pt`,
    );
  }
  return radians;
}

export async function takeSnapshot(navigator: SceneNavigator): Promise<string> {
  const savesToCameraRoll = false;
  const {success, url, errorCode}: ScreenshotResult =
    await navigator.takeScreenshot('wall-view', savesToCameraRoll);
  if (!success || !url) {
    throw new Error(`Viro's takeScreenshot failed with errorCode=${errorCode}`);
  }
  return `file://${encodeURI(url)}`;
}
