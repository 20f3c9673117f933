/**
 * react-native-skia on CanvasKit, changed to match the library's C++ wherever the web
 * build is more forgiving and would hide a fault that a phone has.
 */
const {JsiSkApi} = require('@shopify/react-native-skia/lib/commonjs/skia/web');
const {
  getEnum,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/Host');
const {
  JsiSkData,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkData');
const {
  JsiSkImage,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkImage');
const {
  JsiSkRuntimeEffect,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkRuntimeEffect');
const {
  JsiSkSurface,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkSurface');
const {disableColorManagement} = require('./disableColorManagement');
const {encodeWithoutProfile} = require('./encodeWithoutProfile');

/** The limit of the weakest supported GPUs. */
const MAX_TEXTURE_EDGE_PX = 4096;

const {CanvasKit} = global;
const Skia = JsiSkApi(CanvasKit);

/** CanvasKit replaces a missing color space with sRGB, so this names the source's own. */
function readUnconvertedPixels(source, colorSpace, x, y, imageInfo) {
  return source.readPixels(x, y, {
    ...imageInfo,
    colorSpace,
    colorType: getEnum(CanvasKit, 'ColorType', imageInfo.colorType),
    alphaType: getEnum(CanvasKit, 'AlphaType', imageInfo.alphaType),
  });
}

function createSurface(width, height, isDisplayP3) {
  const colorSpace = CanvasKit.ColorSpace[isDisplayP3 ? 'DISPLAY_P3' : 'SRGB'];
  const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
  pixels.toTypedArray().fill(0);
  const surfaceInfo = {
    width,
    height,
    colorSpace,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
  };
  const surface = new JsiSkSurface(
    CanvasKit,
    CanvasKit.MakeRasterDirectSurface(surfaceInfo, pixels, width * 4),
  );
  const canvas = surface.getCanvas();
  canvas.readPixels = (x, y, imageInfo) =>
    readUnconvertedPixels(canvas.ref, colorSpace, x, y, imageInfo);
  if (!isDisplayP3) {
    disableColorManagement(canvas, Skia);
    const makeSnapshot = surface.makeImageSnapshot.bind(surface);
    surface.makeImageSnapshot = bounds =>
      encodeWithoutProfile(makeSnapshot(bounds));
  }
  surface.getCanvas = () => canvas;
  surface.dispose = () => {
    surface.ref.delete();
    CanvasKit.Free(pixels);
  };
  return surface;
}

// A surface has no color space unless it is Display P3.
Skia.Surface.Make = (width, height) => createSurface(width, height, false);
Skia.Surface.MakeOffscreen = (width, height, options) =>
  createSurface(width, height, options?.colorSpace === 'display-p3');

// Pixels are read without conversion.
JsiSkImage.prototype.readPixels = function (
  x = 0,
  y = 0,
  imageInfo = this.getImageInfo(),
) {
  return readUnconvertedPixels(
    this.ref,
    this.ref.getColorSpace(),
    x,
    y,
    imageInfo,
  );
};

// An image that is made from pixels has no color space.
const makeImage = Skia.Image.MakeImage.bind(Skia.Image);
Skia.Image.MakeImage = (imageInfo, data, bytesPerRow) => {
  const image = makeImage(imageInfo, data, bytesPerRow);
  return image && encodeWithoutProfile(image);
};

// A view's offset and length are ignored.
Skia.Data.fromBytes = bytes =>
  new JsiSkData(CanvasKit, new Uint8Array(bytes.buffer));

// A GPU draws nothing for a shader that uses an image too large for a texture.
function createFailedShader() {
  return Object.assign(Skia.Shader.MakeColor(Skia.Color('transparent')), {
    hasFailed: true,
  });
}
for (const methodName of ['makeShaderCubic', 'makeShaderOptions']) {
  const makeShader = JsiSkImage.prototype[methodName];
  JsiSkImage.prototype[methodName] = function (...shaderArguments) {
    return Math.max(this.width(), this.height()) > MAX_TEXTURE_EDGE_PX
      ? createFailedShader()
      : makeShader.apply(this, shaderArguments);
  };
}
const {makeShaderWithChildren} = JsiSkRuntimeEffect.prototype;
JsiSkRuntimeEffect.prototype.makeShaderWithChildren = function (
  uniforms,
  children,
  localMatrix,
) {
  return children?.some(child => child.hasFailed)
    ? createFailedShader()
    : makeShaderWithChildren.call(this, uniforms, children, localMatrix);
};

global.SkiaApi = Skia;

module.exports = {
  ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
  Skia,
};
