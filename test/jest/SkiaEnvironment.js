const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const {TestEnvironment} = require('jest-environment-node');

/** One instance per Jest worker, so the WebAssembly module is compiled once. */
const canvasKitPromise = initializeCanvasKit();

module.exports = class SkiaEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
