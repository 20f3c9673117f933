import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type {Matrix3} from '../imaging/geometry/matrix3';
import {disposeAfter} from '../imaging/rendering/disposeAfter';
import type {Rectangle} from '../imaging/types';
import {SHADOW} from './shadow';

/** Fills `bounds` with the whole image. */
export function drawImage(
  canvas: SkCanvas,
  image: SkImage,
  bounds: Rectangle,
): void {
  'worklet';
  const source = {x: 0, y: 0, width: image.width(), height: image.height()};
  disposeAfter(Skia.Paint(), paint =>
    canvas.drawImageRectOptions(
      image,
      source,
      bounds,
      FilterMode.Linear,
      MipmapMode.Linear,
      paint,
    ),
  );
}

function drawShadow(canvas: SkCanvas, {x, y, width, height}: Rectangle): void {
  'worklet';
  disposeAfter(Skia.Paint(), paint => {
    paint.setAlphaf(SHADOW.layerOpacity);
    for (const spread of SHADOW.layerSpreadsMeters) {
      const layer = {
        x: x - spread,
        y: y - spread + SHADOW.offsetMeters,
        width: width + 2 * spread,
        height: height + 2 * spread,
      };
      canvas.drawRect(layer, paint);
    }
  });
}

/** Draws a work in perspective, with its colors unchanged. `bounds` is in wall coordinates. */
export function drawWork(
  canvas: SkCanvas,
  image: SkImage,
  bounds: Rectangle,
  wallToCanvas: Matrix3,
): void {
  'worklet';
  canvas.save();
  canvas.concat(wallToCanvas.flat());
  drawShadow(canvas, bounds);
  drawImage(canvas, image, bounds);
  canvas.restore();
}
