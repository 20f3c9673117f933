import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import {Module} from 'node:module';
import type {ImageProcessor} from '../../imaging/ImageProcessor';
import type {FileStorage} from '../../services/FileStorage';

/** The package's own entry point needs React Native, so scripts get the one that Jest uses. */
async function registerSkiaModule(): Promise<void> {
  const moduleId = require.resolve('@shopify/react-native-skia');
  if (require.cache[moduleId]) {
    return;
  }
  Object.assign(globalThis, {CanvasKit: await initializeCanvasKit()});
  require.cache[moduleId] = Object.assign(new Module(moduleId), {
    loaded: true,
    exports: require('../../test/skia/phoneSkia'),
  });
}

/** Returns the app's image processor for Node scripts. It renders on the CPU, on the calling thread. */
export async function createNodeImageProcessor(
  files: FileStorage,
): Promise<ImageProcessor> {
  await registerSkiaModule();
  const {
    createImageProcessor,
  }: typeof import('../../imaging/createImageProcessor') = require('../../imaging/createImageProcessor');
  return createImageProcessor({
    files,
    workerRuntime: {
      runTask: async (task, ...taskArguments) => task(...taskArguments),
    },
  });
}
