import type {ComponentType} from 'react';
import type {FrameAnalysis, FrameAnalyzer} from '../imaging/frames/types';
import type {Point} from '../imaging/types';

export interface ExposureRange {
  minimum: number;
  maximum: number;
  step: number;
  /** Android counts compensation steps of a size that it does not report. */
  unit: 'ev' | 'index';
}

export interface CameraLens {
  /** The magnification relative to the main lens, which has 1. */
  zoomFactor: number;
  deviceId: string;
  /** The zoom that the device needs for `zoomFactor`. */
  deviceZoom: number;
  exposureRange: ExposureRange | null;
}

/** The sensor gains of a white balance lock, which are valid for one device only. */
export interface WhiteBalanceGains {
  deviceId: string;
  redGain: number;
  greenGain: number;
  blueGain: number;
}

/**
 * Controls a running camera. Points are in the coordinates of the camera's view.
 * A metering call rejects if it times out or a newer one replaces it.
 */
export interface CameraController {
  /** Returns the URI of a temporary JPEG file, to be passed to `FileStorage.importFile`. */
  takePhoto(): Promise<string>;
  /** Focuses and meters at `point`. Ends the AE/AF lock, and may end the white balance lock. */
  focusAt(point: Point): Promise<void>;
  /** Resolves once focus and exposure are locked. May end the white balance lock. */
  lockFocusAt(point: Point): Promise<void>;
  /** Stops automatic white balance. Returns null on a camera that does not expose its gains. */
  lockWhiteBalance(point: Point): Promise<WhiteBalanceGains | null>;
  /** Locks the white balance at earlier gains. Rejects if they belong to another device. */
  restoreWhiteBalance(gains: WhiteBalanceGains): Promise<void>;
  /** Returns white balance to automatic, and keeps the AE/AF lock. */
  unlockWhiteBalance(): Promise<void>;
}

/** Each start of the camera yields a new controller, with nothing locked. */
export type CameraState =
  | {status: 'stopped' | 'interrupted' | 'failed'}
  | {status: 'running'; controller: CameraController};

export interface FrameListener {
  /** Runs on the camera's thread. Frames that arrive meanwhile are dropped. */
  analyzeFrame: FrameAnalyzer;
  /** Runs on the JavaScript thread. */
  onAnalysis: (analysis: FrameAnalysis) => void;
}

export interface CameraViewProps {
  lens: CameraLens;
  isActive: boolean;
  /** Within the lens's `exposureRange`. */
  exposureBias?: number;
  /** Must keep its identity between renders, because a change copies it to the camera's thread. */
  frameListener?: FrameListener;
  /** Must keep its identity between renders. */
  onStateChange: (state: CameraState) => void;
}

export interface Camera {
  /** Lists the back lenses from widest to longest. A device without a camera has none. */
  getLenses(): Promise<CameraLens[]>;
  /** Fills its parent and shows the whole 4:3 picture, centered. */
  View: ComponentType<CameraViewProps>;
}
