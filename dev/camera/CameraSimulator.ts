import {Skia, type SkImage} from '@shopify/react-native-skia';
import type {CameraFrame} from '../../imaging/frames/types';
import type {Size} from '../../imaging/types';
import type {FrameListener} from '../../services/Camera';
import type {MotionListener, MotionSensors} from '../../services/MotionSensors';
import type {Shot} from './drawShot';
import {renderFrame, renderJpeg} from './renderShot';
import {DEFAULT_SCENE, getMotionSample, SURFACES, type Scene} from './scene';

interface SimulatorOptions {
  /** Reads an encoded image. `path` is relative to dev/sample-artworks. */
  readImage(path: string): Promise<Uint8Array>;
  frameSize: Size;
  photoSize: Size;
}

type Optics = Pick<Shot, 'zoomFactor' | 'exposureBias'>;

function addListener<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** A phone in front of a sample artwork. It supplies pixels and sensor samples, and no analysis. */
export class CameraSimulator {
  scene = DEFAULT_SCENE;
  /** Null until a camera has started and the scene's images are loaded. */
  shot: Shot | null = null;

  readonly motionSensors: MotionSensors = {
    subscribe: listener => addListener(this.motionListeners, listener),
  };

  private optics: Optics = {zoomFactor: 1, exposureBias: 0};
  private readonly images = new Map<string, Promise<SkImage>>();
  private readonly frames = new WeakMap<Shot, CameraFrame>();
  private readonly changeListeners = new Set<() => void>();
  private readonly frameListeners = new Set<FrameListener>();
  private readonly motionListeners = new Set<MotionListener>();

  constructor(readonly options: SimulatorOptions) {}

  /** Calls `listener` when `scene` or `shot` changes. */
  readonly subscribe = (listener: () => void): (() => void) =>
    addListener(this.changeListeners, listener);

  addFrameListener(listener: FrameListener): () => void {
    return addListener(this.frameListeners, listener);
  }

  /** True while the app receives frames or sensor samples. */
  hasListeners(): boolean {
    return this.frameListeners.size + this.motionListeners.size > 0;
  }

  async updateScene(changes: Partial<Scene>): Promise<void> {
    this.scene = {...this.scene, ...changes};
    this.notifyChange();
    await this.refreshShot();
  }

  async setOptics(optics: Optics): Promise<void> {
    this.optics = optics;
    await this.refreshShot();
  }

  /** Delivers one sensor sample and one frame. */
  emitSamples(timeMs: number): void {
    for (const listener of this.motionListeners) {
      if (this.scene.fault === 'noMotionSensors') {
        listener.onUnavailable();
      } else {
        listener.onSample(getMotionSample(this.scene));
      }
    }
    if (!this.shot || this.frameListeners.size === 0) {
      return;
    }
    if (this.shot.scene.shake > 0) {
      this.shot = {...this.shot, timeMs};
      this.notifyChange();
    }
    const frame =
      this.frames.get(this.shot) ??
      renderFrame(this.shot, this.options.frameSize);
    this.frames.set(this.shot, frame);
    for (const {analyzeFrame, onAnalysis} of [...this.frameListeners]) {
      onAnalysis(analyzeFrame({...frame, timeMs}));
    }
  }

  /** Returns an object URL of a JPEG file. */
  async takePhoto(): Promise<string> {
    if (!this.shot || this.scene.fault === 'captureFailure') {
      throw new Error(`Cannot take a photo with fault=${this.scene.fault}`);
    }
    const bytes = renderJpeg(this.shot, this.options.photoSize);
    return URL.createObjectURL(new Blob([bytes.slice()]));
  }

  private async refreshShot(): Promise<void> {
    const {scene, optics} = this;
    const [surfaceImage, artworkImage] = await Promise.all([
      this.loadImage(SURFACES[scene.surface].imagePath),
      scene.artworkPath ? this.loadImage(scene.artworkPath) : null,
    ]);
    if (scene === this.scene && optics === this.optics) {
      this.shot = {scene, surfaceImage, artworkImage, ...optics, timeMs: 0};
      this.notifyChange();
    }
  }

  private loadImage(path: string): Promise<SkImage> {
    const image = this.images.get(path) ?? this.decodeImage(path);
    this.images.set(path, image);
    return image;
  }

  private async decodeImage(path: string): Promise<SkImage> {
    const bytes = await this.options.readImage(path);
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
    if (!image) {
      throw new Error(`Cannot decode the sample image ${path}`);
    }
    return image;
  }

  private notifyChange(): void {
    this.changeListeners.forEach(listener => listener());
  }
}
