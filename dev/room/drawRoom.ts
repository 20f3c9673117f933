import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import {disposeAfter} from '../../imaging/rendering/disposeAfter';
import type {Rectangle, Size} from '../../imaging/types';
import type {PlacedWork} from '../../services/AugmentedReality';
import {drawWork} from '../../wall/drawWork';
import {getWorkBounds, INITIAL_PLACEMENT} from '../../wall/placement';
import {
  getPlaneToView,
  getWallToView,
  type ArCamera,
} from '../../wall/wallPose';
import {A4_SHEET_BOUNDS, DOOR_BOUNDS, WALL_POSE} from './room';

export interface RoomScene {
  camera: ArCamera;
  isDark: boolean;
  wallImage: SkImage;
  floorImage: SkImage;
  work: (PlacedWork & {image: SkImage}) | null;
}

const WALL_BOUNDS: Rectangle = {x: -20, y: -20, width: 40, height: 20};
const FLOOR_BOUNDS: Rectangle = {...WALL_BOUNDS, y: 0};
const TEXTURE_WIDTH_METERS = 2.4;

const FIXTURES: [color: string, bounds: Rectangle][] = [
  ['#EDEBE5', {...WALL_BOUNDS, y: -0.09, height: 0.09}],
  ['#4F5F5A', DOOR_BOUNDS],
  ['#465550', {x: -1.62, y: -1.88, width: 0.55, height: 0.8}],
  ['#465550', {x: -1.62, y: -0.92, width: 0.55, height: 0.74}],
  ['#C9B27C', {x: -1.11, y: -1.01, width: 0.12, height: 0.02}],
  ['#FFFFFF', A4_SHEET_BOUNDS],
];

function fillWithColor(
  canvas: SkCanvas,
  color: string,
  bounds: Rectangle,
): void {
  disposeAfter(Skia.Paint(), paint => {
    paint.setColor(Skia.Color(color));
    canvas.drawRect(bounds, paint);
  });
}

function fillWithTexture(
  canvas: SkCanvas,
  image: SkImage,
  bounds: Rectangle,
): void {
  const metersPerPixel = TEXTURE_WIDTH_METERS / image.width();
  const matrix = Skia.Matrix().scale(metersPerPixel, metersPerPixel);
  const {Mirror} = TileMode;
  disposeAfter(Skia.Paint(), paint => {
    paint.setShader(
      image.makeShaderOptions(
        Mirror,
        Mirror,
        FilterMode.Linear,
        MipmapMode.Linear,
        matrix,
      ),
    );
    canvas.drawRect(bounds, paint);
  });
}

export function drawRoom(
  canvas: SkCanvas,
  size: Size,
  {camera, isDark, wallImage, floorImage, work}: RoomScene,
): void {
  const floorToView = getPlaneToView(
    {origin: WALL_POSE.position, xAxis: [1, 0, 0], yAxis: [0, 0, 1]},
    camera,
    size,
  );
  canvas.save();
  canvas.concat(floorToView.flat());
  fillWithTexture(canvas, floorImage, FLOOR_BOUNDS);
  canvas.restore();

  canvas.save();
  canvas.concat(getWallToView(WALL_POSE, camera, size).flat());
  fillWithTexture(canvas, wallImage, WALL_BOUNDS);
  FIXTURES.forEach(([color, bounds]) => fillWithColor(canvas, color, bounds));
  canvas.restore();

  if (isDark) {
    fillWithColor(canvas, 'rgba(0, 0, 0, 0.78)', {x: 0, y: 0, ...size});
  }
  if (work) {
    const bounds = getWorkBounds(INITIAL_PLACEMENT, work.sizeMeters);
    drawWork(
      canvas,
      work.image,
      bounds,
      getWallToView(work.pose, camera, size),
    );
  }
}

/** Returns the object URL of a JPEG of the scene. */
export function renderRoom(size: Size, scene: RoomScene): string {
  const surface = Skia.Surface.Make(
    Math.round(size.width),
    Math.round(size.height),
  );
  if (!surface) {
    throw new Error(
      `Cannot render a room of ${size.width} × ${size.height} px`,
    );
  }
  return disposeAfter(surface, () => {
    drawRoom(surface.getCanvas(), size, scene);
    const bytes = disposeAfter(surface.makeImageSnapshot(), image =>
      image.encodeToBytes(ImageFormat.JPEG, 92),
    );
    return URL.createObjectURL(new Blob([bytes.slice()]));
  });
}
