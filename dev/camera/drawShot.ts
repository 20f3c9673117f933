import {
  BlurStyle,
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRect,
} from '@shopify/react-native-skia';
import {getContainedRect} from '../../imaging/frames/frameMapping';
import type {Size} from '../../imaging/types';
import type {Scene} from './scene';

/** Everything that decides the picture at one instant. */
export interface Shot {
  scene: Scene;
  surfaceImage: SkImage;
  artworkImage: SkImage | null;
  zoomFactor: number;
  exposureBias: number;
  timeMs: number;
}

/** The part of the surface that the main lens sees from a distance of 1, in surface units. */
const FIELD: Size = {width: 300, height: 400};
/** Equivalent to 26 mm. */
const FOCAL_LENGTH = 300;
const SURFACE_TILE_SIZE = 640;
const FULL_SHAKE_SHIFT = 10;
const FULL_SHAKE_BLUR_SIGMA = 4.2;
/** A camera's metering leaves headroom above white paper. */
const WHITE_LEVEL = 0.94;

/** Makes the canvas draw in surface units, with the origin at the center of the work. */
function applyProjection(
  canvas: SkCanvas,
  size: Size,
  {scene, zoomFactor, timeMs}: Shot,
): void {
  const scale = (size.width / FIELD.width) * zoomFactor;
  const shift = scene.shake * FULL_SHAKE_SHIFT;
  const tilt = (scene.tiltDegrees * Math.PI) / 180;
  canvas.translate(size.width / 2, size.height / 2);
  canvas.scale(scale, scale);
  canvas.translate(
    shift * Math.sin(timeMs / 130),
    shift * Math.cos(timeMs / 170),
  );
  canvas.concat([
    1,
    0,
    0,
    0,
    Math.cos(tilt),
    0,
    0,
    Math.sin(tilt) / FOCAL_LENGTH,
    scene.distance,
  ]);
}

/** Returns a paint that shows `image` in `rect`, mirrored beyond it, under the scene's light. */
function createImagePaint(
  image: SkImage,
  rect: SkRect,
  {scene, exposureBias}: Shot,
): SkPaint {
  const matrix = Skia.Matrix()
    .translate(rect.x, rect.y)
    .scale(rect.width / image.width(), rect.height / image.height());
  const green = WHITE_LEVEL * scene.light * 2 ** (exposureBias / 2.2);
  const red = green * Math.min(1 + 0.06 * scene.warmth, 1 + 0.2 * scene.warmth);
  const blue =
    green * Math.min(1 - 0.06 * scene.warmth, 1 - 0.2 * scene.warmth);
  const paint = Skia.Paint();
  paint.setShader(
    image.makeShaderOptions(
      TileMode.Mirror,
      TileMode.Mirror,
      FilterMode.Linear,
      MipmapMode.Nearest,
      matrix,
    ),
  );
  paint.setColorFilter(
    Skia.ColorFilter.MakeMatrix(
      [
        [red, 0, 0, 0, 0],
        [0, green, 0, 0, 0],
        [0, 0, blue, 0, 0],
        [0, 0, 0, 1, 0],
      ].flat(),
    ),
  );
  return paint;
}

function createSoftPaint(color: string, blurSigma: number): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setMaskFilter(
    Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true),
  );
  return paint;
}

/** A lamp's reflection: a clipped core in a wide halo. */
function drawGlare(
  canvas: SkCanvas,
  artworkRect: SkRect,
  strength: number,
): void {
  const {width, height} = artworkRect;
  const [x, y] = [0.18 * width, -0.14 * height];
  const radius = 0.2 * Math.sqrt(width * height * strength);
  canvas.save();
  canvas.clipRect(artworkRect, ClipOp.Intersect, true);
  canvas.drawCircle(
    x,
    y,
    1.4 * radius,
    createSoftPaint('#FFFFFF', 0.45 * radius),
  );
  canvas.drawCircle(x, y, radius, createSoftPaint('#FFFFFF', 0.2 * radius));
  canvas.restore();
}

function drawArtwork(canvas: SkCanvas, image: SkImage, shot: Shot): void {
  const {width, height} = getContainedRect(
    {width: image.width(), height: image.height()},
    FIELD,
  );
  const rect = Skia.XYWHRect(-width / 2, -height / 2, width, height);
  const shadowPaint = createSoftPaint('#00000048', 3);
  canvas.drawRect(
    Skia.XYWHRect(rect.x + 1, rect.y + 3, width, height),
    shadowPaint,
  );
  canvas.drawRect(rect, createImagePaint(image, rect, shot));
  if (shot.scene.glare > 0) {
    drawGlare(canvas, rect, shot.scene.glare);
  }
}

export function drawShot(canvas: SkCanvas, size: Size, shot: Shot): void {
  const blurSigma =
    (shot.scene.shake * FULL_SHAKE_BLUR_SIGMA * size.width) / FIELD.width;
  if (blurSigma > 0) {
    const blurPaint = Skia.Paint();
    blurPaint.setImageFilter(
      Skia.ImageFilter.MakeBlur(blurSigma, blurSigma, TileMode.Clamp),
    );
    canvas.saveLayer(blurPaint);
  } else {
    canvas.save();
  }
  applyProjection(canvas, size, shot);
  const tile = Skia.XYWHRect(
    -SURFACE_TILE_SIZE / 2,
    -SURFACE_TILE_SIZE / 2,
    SURFACE_TILE_SIZE,
    SURFACE_TILE_SIZE,
  );
  canvas.drawPaint(createImagePaint(shot.surfaceImage, tile, shot));
  if (shot.artworkImage) {
    drawArtwork(canvas, shot.artworkImage, shot);
  }
  canvas.restore();
}
