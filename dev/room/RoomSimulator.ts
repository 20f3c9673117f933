import {Skia, type SkImage} from '@shopify/react-native-skia';
import type {ArAvailability, PlacedWork} from '../../services/AugmentedReality';
import type {TrackingSample} from '../../wall/tracking';
import type {ArCamera, VerticalPlane} from '../../wall/wallPose';
import {ObservableValue} from '../ObservableValue';
import type {RoomScene} from './drawRoom';
import {WALL_PLANE} from './room';

export const AVAILABILITIES = [
  'supported',
  'unsupported',
  'needsInstall',
  'checkFails',
] as const;
export const TRACKING_CONDITIONS = [
  'normal',
  'tooDark',
  'lowDetail',
  'movingTooFast',
  'interrupted',
] as const;
export const WALL_DETECTIONS = ['found', 'notFound'] as const;

type TrackingCondition = (typeof TRACKING_CONDITIONS)[number];

/** What ARKit reports under each condition. */
const SAMPLES: Record<TrackingCondition, Omit<TrackingSample, 'platform'>> = {
  normal: {state: 'normal', reason: 'none', lightIntensity: 1000},
  tooDark: {
    state: 'limited',
    reason: 'insufficientFeatures',
    lightIntensity: 80,
  },
  lowDetail: {
    state: 'limited',
    reason: 'insufficientFeatures',
    lightIntensity: 1000,
  },
  movingTooFast: {
    state: 'limited',
    reason: 'excessiveMotion',
    lightIntensity: 1000,
  },
  interrupted: {state: 'limited', reason: 'none', lightIntensity: 1000},
};

/** A room with one wall, and the settings that steer what an AR session reports about it. */
export class RoomSimulator {
  readonly availability = new ObservableValue<(typeof AVAILABILITIES)[number]>(
    'supported',
  );
  readonly tracking = new ObservableValue<TrackingCondition>('normal');
  readonly wallDetection = new ObservableValue<
    (typeof WALL_DETECTIONS)[number]
  >('found');
  readonly angleDegrees = new ObservableValue(0);
  readonly distanceMeters = new ObservableValue(3);
  private readonly images = new Map<string, Promise<SkImage>>();

  /** `getSampleUri` resolves a path relative to dev/sample-artworks. */
  constructor(private readonly getSampleUri: (path: string) => string) {}

  async getAvailability(): Promise<ArAvailability> {
    const availability = this.availability.getValue();
    if (availability === 'checkFails') {
      throw new Error('Simulated failure with availability=checkFails');
    }
    return availability;
  }

  getTrackingSample(): TrackingSample {
    return {platform: 'ios', ...SAMPLES[this.tracking.getValue()]};
  }

  getPlanes(): VerticalPlane[] {
    return this.wallDetection.getValue() === 'found' ? [WALL_PLANE] : [];
  }

  async loadScene(
    camera: ArCamera,
    isDark: boolean,
    work: PlacedWork | null,
  ): Promise<RoomScene> {
    return {
      camera,
      isDark,
      wallImage: await this.loadImage(
        this.getSampleUri('surfaces/plaster-wall.jpg'),
      ),
      floorImage: await this.loadImage(
        this.getSampleUri('surfaces/oak-table.jpg'),
      ),
      work: work && {...work, image: await this.loadImage(work.imageUri)},
    };
  }

  private loadImage(uri: string): Promise<SkImage> {
    const image = this.images.get(uri) ?? fetchImage(uri);
    this.images.set(uri, image);
    return image;
  }
}

async function fetchImage(uri: string): Promise<SkImage> {
  const response = await fetch(uri);
  const data = Skia.Data.fromBytes(
    new Uint8Array(await response.arrayBuffer()),
  );
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) {
    throw new Error(`Cannot decode the image at ${uri}`);
  }
  return image;
}
