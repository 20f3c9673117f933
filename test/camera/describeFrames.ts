import * as VisionCamera from 'react-native-vision-camera';
import {scheduleOnRN} from 'react-native-worklets';
import {renderFrame} from '../../dev/camera/renderShot';
import {createFrameAnalyzer} from '../../imaging/frames/createFrameAnalyzer';
import {createTestCameraSimulator} from '../createTestCameraSimulator';
import {createIsolatedRuntime} from '../worklets/createIsolatedRuntime';
import {IPHONE_WIDE, PIXEL, startCamera} from './cameraHelpers';

export function describeFrames() {
  describe('frames', () => {
    const SIZE = 16;

    /** Rows repeat `pixel` and end in padding. Android counts the padding in a plane's width. */
    function createPlane(pixel, size, {isAndroid}) {
      const row = [...Array(size).fill(pixel).flat(), 0, 0, 0, 0];
      return {
        width: isAndroid ? row.length / pixel.length : size,
        bytesPerRow: row.length,
        getPixelBuffer: () =>
          Uint8Array.from(Array(size).fill(row).flat()).buffer,
      };
    }

    function createFrame(pixelFormat, planePixels) {
      const isAndroid = planePixels.length === 3;
      const planes = planePixels.map((pixel, index) =>
        createPlane(pixel, index === 0 ? SIZE : SIZE / 2, {isAndroid}),
      );
      return {
        width: SIZE,
        height: SIZE,
        orientation: 'left',
        pixelFormat,
        getPlanes: () => planes,
        dispose: jest.fn(),
      };
    }

    const emitFrame = frame =>
      VisionCamera.useFrameOutput.mock.lastCall[0].onFrame(frame);

    it.each([
      ['iOS', 'yuv-420-8-bit-full', [[124], [86, 182]]],
      [
        'semi-planar Android',
        'yuv-420-8-bit-full',
        [[124], [86, 182], [182, 86]],
      ],
      [
        'planar video-range Android',
        'yuv-420-8-bit-video',
        [[123], [91], [175]],
      ],
    ])(
      'reads the color of a frame from %s',
      async (_name, pixelFormat, planePixels) => {
        const onAnalysis = jest.fn();
        await startCamera(PIXEL, {
          frameListener: {
            analyzeFrame: createFrameAnalyzer({x: 0.3, y: 0.95}),
            onAnalysis,
          },
        });

        emitFrame(createFrame(pixelFormat, planePixels));

        const {red, green, blue} = onAnalysis.mock.lastCall[0].colorSample;
        expect(Math.hypot(red - 200, green - 100, blue - 50)).toBeLessThan(2);
      },
    );

    it('detects and then tracks a work from serialized code in an isolated runtime', async () => {
      const simulator = createTestCameraSimulator();
      await simulator.updateScene({distance: 1.25, glare: 0.5});
      const {luma, chromaBlue, ...layout} = renderFrame(simulator.shot, {
        width: 120,
        height: 160,
      });
      const planes = [luma, chromaBlue].map(({data, rowStride}) => ({
        bytesPerRow: rowStride,
        getPixelBuffer: () => data.buffer,
      }));
      const frame = {
        ...layout,
        pixelFormat: 'yuv-420-8-bit-full',
        getPlanes: () => planes,
        dispose: jest.fn(),
      };
      const onAnalysis = jest.fn();
      await startCamera(IPHONE_WIDE, {
        frameListener: {
          analyzeFrame: createFrameAnalyzer({x: 0.5, y: 0.1}),
          onAnalysis,
        },
      });
      const {onFrame} = VisionCamera.useFrameOutput.mock.lastCall[0];
      const runtime = createIsolatedRuntime([frame, scheduleOnRN, onAnalysis]);

      runtime.runTaskSync(onFrame, frame);
      runtime.runTaskSync(onFrame, frame);

      const {work} = onAnalysis.mock.calls[1][0];
      expect(work.corners[0]).toEqual({
        x: expect.closeTo(0.1, 1),
        y: expect.closeTo(0.275, 1),
      });
      expect(work.glareFraction).toBeGreaterThan(0.02);
    });

    it('returns the buffer to the camera when the analysis throws', async () => {
      const analyzeFrame = () => {
        throw new RangeError('Invalid array length');
      };
      await startCamera(PIXEL, {
        frameListener: {analyzeFrame, onAnalysis: jest.fn()},
      });
      const frame = createFrame('yuv-420-8-bit-full', [[0], [0, 0]]);

      expect(() => emitFrame(frame)).toThrow(RangeError);
      expect(frame.dispose).toHaveBeenCalled();
    });
  });
}
