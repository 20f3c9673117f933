import {useRef, useState, type RefObject} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import type {Matrix3} from '../../../imaging/geometry/matrix3';
import type {Point, Size} from '../../../imaging/types';
import type {ArSession} from '../../../services/AugmentedReality';
import {
  findWallPose,
  getWallToView,
  type ArCamera,
  type WallPose,
} from '../../../wall/wallPose';

interface WallSelection {
  wall: WallPose | null;
  /** Follows the camera. While no wall is selected, it refers to the wall in the middle of the view, if any. */
  wallToView: SharedValue<Matrix3 | null>;
  /** Returns whether there is a wall at `viewPoint`, which defaults to the middle of the view. */
  selectWall: (viewPoint?: Point) => boolean;
  clearWall: () => void;
  handleCameraChange: (camera: ArCamera) => void;
}

export function useWallSelection(
  sessionRef: RefObject<ArSession | null>,
  viewSize: Size | null,
): WallSelection {
  const cameraRef = useRef<ArCamera | null>(null);
  const [wall, setWall] = useState<WallPose | null>(null);
  const wallToView = useSharedValue<Matrix3 | null>(null);

  function findWall(viewPoint?: Point): WallPose | null {
    const session = sessionRef.current;
    const camera = cameraRef.current;
    // Without normal tracking, the camera's pose is stale or only a rotation.
    if (
      !camera ||
      !viewSize ||
      session?.getTrackingSample().state !== 'normal'
    ) {
      return null;
    }
    const point = viewPoint ?? {x: viewSize.width / 2, y: viewSize.height / 2};
    return findWallPose(point, session.getPlanes(), camera, viewSize);
  }

  function projectWall(pose: WallPose | null): void {
    const camera = cameraRef.current;
    wallToView.set(
      pose && camera && viewSize && getWallToView(pose, camera, viewSize),
    );
  }

  return {
    wall,
    wallToView,
    selectWall(viewPoint) {
      const pose = findWall(viewPoint);
      if (pose) {
        setWall(pose);
        projectWall(pose);
      }
      return pose !== null;
    },
    clearWall() {
      setWall(null);
      projectWall(findWall());
    },
    handleCameraChange(camera) {
      cameraRef.current = camera;
      projectWall(wall ?? findWall());
    },
  };
}
