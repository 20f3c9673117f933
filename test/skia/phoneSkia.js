const {JsiSkApi} = require('@shopify/react-native-skia/lib/commonjs/skia/web');

global.SkiaApi = JsiSkApi(global.CanvasKit);

module.exports = {
  ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
  Skia: global.SkiaApi,
};
