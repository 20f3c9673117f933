import type {ComponentType, Ref} from 'react';
import type {Size} from '../imaging/types';
import type {TrackingSample} from '../wall/tracking';
import type {ArCamera, VerticalPlane, WallPose} from '../wall/wallPose';

/** `needsInstall` means that Google Play Services for AR is missing or too old. */
export type ArAvailability = 'supported' | 'unsupported' | 'needsInstall';

export interface PlacedWork {
  imageUri: string;
  sizeMeters: Size;
  /** Of the work's center. */
  pose: WallPose;
}

/** Light and planes can change with every frame, so the caller reads them when it needs them. */
export interface ArSession {
  getTrackingSample(): TrackingSample;
  getPlanes(): VerticalPlane[];
  /** Returns the URI of a temporary JPEG or PNG of the room and the work, without metadata. */
  takeSnapshot(): Promise<string>;
}

export interface ArViewProps {
  ref: Ref<ArSession>;
  /** The size of the parent, which the view fills. */
  size: Size;
  placedWork: PlacedWork | null;
  /** Called for each frame in which the camera moved. */
  onCameraChange: (camera: ArCamera) => void;
}

export interface AugmentedReality {
  /** Rejects if the system cannot tell, as on an Android phone that is offline. */
  getAvailability(): Promise<ArAvailability>;
  /** Opens the store page that resolves `needsInstall`. */
  openInstallPage(): Promise<void>;
  /** Runs one session while it is mounted. It needs `supported` and the camera permission. */
  View: ComponentType<ArViewProps>;
}
