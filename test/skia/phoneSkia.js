/**
 * react-native-skia on CanvasKit, changed to match the library's C++ wherever the web
 * build is more forgiving and would hide a fault that a phone has.
 */
const {JsiSkApi} = require('@shopify/react-native-skia/lib/commonjs/skia/web');
const {
  getEnum,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/Host');
const {
  JsiSkCanvas,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkCanvas');
const {
  JsiSkData,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkData');
const {
  JsiSkImage,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkImage');
const {
  JsiSkSurface,
} = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkSurface');

/** The limit of the weakest supported GPUs. */
const MAX_TEXTURE_EDGE_PX = 4096;

const {CanvasKit} = global;
const Skia = JsiSkApi(CanvasKit);

function createSurface(width, height, colorSpace) {
  const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
  pixels.toTypedArray().fill(0);
  const imageInfo = {
    width,
    height,
    colorSpace,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
  };
  const surface = new JsiSkSurface(
    CanvasKit,
    CanvasKit.MakeRasterDirectSurface(imageInfo, pixels, width * 4),
  );
  surface.dispose = () => {
    surface.ref.delete();
    CanvasKit.Free(pixels);
  };
  return surface;
}

function createUntaggedInfo({width, height, colorType, alphaType}) {
  return {
    width,
    height,
    colorSpace: null,
    colorType: getEnum(CanvasKit, 'ColorType', colorType),
    alphaType: getEnum(CanvasKit, 'AlphaType', alphaType),
  };
}

// A surface has no color space, and so converts nothing, unless it is Display P3.
Skia.Surface.Make = (width, height) => createSurface(width, height, null);
Skia.Surface.MakeOffscreen = (width, height, options) =>
  createSurface(
    width,
    height,
    options?.colorSpace === 'display-p3'
      ? CanvasKit.ColorSpace.DISPLAY_P3
      : null,
  );

// Pixels enter and leave without a color space.
Skia.Image.MakeImage = (imageInfo, data, bytesPerRow) => {
  const image = CanvasKit.MakeImage(
    createUntaggedInfo(imageInfo),
    new Uint8Array(data.ref),
    bytesPerRow,
  );
  return image && new JsiSkImage(CanvasKit, image);
};
JsiSkCanvas.prototype.readPixels = function (x, y, imageInfo) {
  return this.ref.readPixels(x, y, createUntaggedInfo(imageInfo));
};
JsiSkImage.prototype.readPixels = function (x = 0, y = 0, imageInfo) {
  return this.ref.readPixels(
    x,
    y,
    createUntaggedInfo(imageInfo ?? this.getImageInfo()),
  );
};

// A view's offset and length are ignored.
Skia.Data.fromBytes = bytes => new JsiSkData(CanvasKit, bytes.buffer);

// A failed decode gives null, not an error.
const {makeNonTextureImage} = JsiSkImage.prototype;
JsiSkImage.prototype.makeNonTextureImage = function () {
  try {
    return makeNonTextureImage.call(this);
  } catch {
    return null;
  }
};

// A GPU draws nothing for a shader whose image does not fit in a texture.
for (const methodName of ['makeShaderCubic', 'makeShaderOptions']) {
  const makeShader = JsiSkImage.prototype[methodName];
  JsiSkImage.prototype[methodName] = function (...shaderArguments) {
    return Math.max(this.width(), this.height()) > MAX_TEXTURE_EDGE_PX
      ? Skia.Shader.MakeColor(Skia.Color('transparent'))
      : makeShader.apply(this, shaderArguments);
  };
}

global.SkiaApi = Skia;

module.exports = {
  ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
  Skia,
};
