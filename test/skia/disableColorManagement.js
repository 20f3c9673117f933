/**
 * CanvasKit cannot create a surface without a color space. Such a surface copies an image's
 * numbers whatever its profile is, and `toLinearSrgb` does nothing there. An sRGB surface
 * gives the same pixels if each image, shader and paint is replaced by an equivalent.
 */
const {
  JsiSkImage,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkImage');
const {
  JsiSkPaint,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkPaint');
const {
  JsiSkRuntimeEffect,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkRuntimeEffect');

/** The call that created each shader. */
const shaderOrigins = new WeakMap();
const paintShaders = new WeakMap();

for (const [{prototype}, methodName] of [
  [JsiSkImage, 'makeShaderCubic'],
  [JsiSkImage, 'makeShaderOptions'],
  [JsiSkRuntimeEffect, 'makeShaderWithChildren'],
]) {
  const makeShader = prototype[methodName];
  prototype[methodName] = function (...callArguments) {
    const shader = makeShader.apply(this, callArguments);
    shaderOrigins.set(shader, {receiver: this, methodName, callArguments});
    return shader;
  };
}

const {setShader} = JsiSkPaint.prototype;
JsiSkPaint.prototype.setShader = function (shader) {
  paintShaders.set(this, shader);
  setShader.call(this, shader);
};

function createEquivalent(value, Skia) {
  if (Array.isArray(value)) {
    return value.map(element => createEquivalent(element, Skia));
  }
  if (value instanceof JsiSkImage) {
    const pixels = Skia.Data.fromBytes(value.readPixels());
    return Skia.Image.MakeImage(
      value.getImageInfo(),
      pixels,
      value.width() * 4,
    );
  }
  if (value instanceof JsiSkRuntimeEffect) {
    return Skia.RuntimeEffect.Make(
      value.source().replace(/(to|from)LinearSrgb/g, ''),
    );
  }
  if (shaderOrigins.has(value)) {
    const {receiver, methodName, callArguments} = shaderOrigins.get(value);
    return createEquivalent(receiver, Skia)[methodName](
      ...createEquivalent(callArguments, Skia),
    );
  }
  if (paintShaders.has(value)) {
    const paint = value.copy();
    paint.setShader(createEquivalent(paintShaders.get(value), Skia));
    return paint;
  }
  return value;
}

function disableColorManagement(canvas, Skia) {
  const prototype = Object.getPrototypeOf(canvas);
  for (const methodName of Object.getOwnPropertyNames(prototype)) {
    if (methodName.startsWith('draw')) {
      canvas[methodName] = (...callArguments) =>
        prototype[methodName].apply(
          canvas,
          createEquivalent(callArguments, Skia),
        );
    }
  }
}

module.exports = {disableColorManagement};
