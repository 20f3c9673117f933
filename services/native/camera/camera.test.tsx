import {act, render} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {Platform} from 'react-native';
import * as VisionCamera from 'react-native-vision-camera';
import {scheduleOnRN} from 'react-native-worklets';
import {renderFrame} from '../../../dev/camera/renderShot';
import {createFrameAnalyzer} from '../../../imaging/frames/createFrameAnalyzer';
import {createTestCameraSimulator} from '../../../test/createTestCameraSimulator';
import {createIsolatedRuntime} from '../../../test/worklets/createIsolatedRuntime';
import {camera} from './camera';

jest.mock('expo-keep-awake', () => ({useKeepAwake: () => {}}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  getAllCameraDevices: jest.fn(),
  getDefaultCameraDevice: jest.fn(),
  useFrameOutput: jest.fn(() => 'frameOutput'),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, value) => callback(value),
}));

const METERING_DEVICE = {
  position: 'back',
  type: 'wide-angle',
  supportsExposureBias: true,
  supportsExposureMetering: true,
  supportsFocusMetering: true,
};
const IPHONE_WIDE = {
  ...METERING_DEVICE,
  id: 'wide',
  minZoom: 1,
  maxZoom: 123,
  minExposureBias: -8,
  maxExposureBias: 8,
  supportsWhiteBalanceLocking: true,
};
const IPHONE_ULTRA_WIDE = {
  ...IPHONE_WIDE,
  id: 'ultra-wide',
  type: 'ultra-wide-angle',
  supportsFocusMetering: false,
};
const PIXEL = {
  ...METERING_DEVICE,
  id: '0',
  minZoom: 0.67,
  maxZoom: 8,
  minExposureBias: -24,
  maxExposureBias: 24,
  supportsWhiteBalanceLocking: false,
};
const GAINS = {redGain: 2.1, greenGain: 1, blueGain: 1.7};
const POINT = {x: 100, y: 200};

function installDevices(devices) {
  jest.replaceProperty(
    Platform,
    'OS',
    devices[0] === PIXEL ? 'android' : 'ios',
  );
  VisionCamera.getAllCameraDevices.mockReturnValue(devices);
  VisionCamera.getDefaultCameraDevice.mockResolvedValue(devices[0]);
}

const getLibraryProps = () => VisionCamera.Camera.mock.lastCall[0];

async function startCamera(device, props = {}) {
  installDevices([device]);
  const nativeController = {
    device,
    whiteBalanceGains: GAINS,
    lockCurrentWhiteBalance: jest.fn(async () => {}),
    resetFocus: jest.fn(async () => {}),
    setExposureBias: jest
      .fn()
      .mockRejectedValue(
        new Error('Cancelled by another setExposureCompensationIndex()'),
      ),
    setWhiteBalanceLocked: jest.fn(async () => {}),
    setZoom: jest.fn(async () => {}),
  };
  const focusTo = jest.fn(async () => {});
  VisionCamera.usePhotoOutput.mockReturnValue({
    capturePhotoToFile: async () => ({filePath: '/cache/photo 1.jpg'}),
  });
  VisionCamera.Camera.mockImplementation(function LibraryCamera({ref}) {
    useImperativeHandle(
      ref,
      () => ({controller: nativeController, focusTo}),
      [],
    );
    return null;
  });
  const lens = (await camera.getLenses()).at(-1);
  const onStateChange = jest.fn();
  render(
    <camera.View
      lens={lens}
      isActive
      onStateChange={onStateChange}
      {...props}
    />,
  );
  await act(async () => getLibraryProps().onStarted());
  const getState = () => onStateChange.mock.lastCall[0];
  return {
    controller: getState().controller,
    getState,
    focusTo,
    nativeController,
  };
}

describe('lenses', () => {
  it('lists the separate devices of an iPhone, with exposure in EV', async () => {
    installDevices([IPHONE_WIDE, IPHONE_ULTRA_WIDE]);

    expect(await camera.getLenses()).toMatchObject([
      {zoomFactor: 0.5, deviceId: 'ultra-wide', deviceZoom: 1},
      {
        zoomFactor: 1,
        deviceId: 'wide',
        exposureRange: {minimum: -2, maximum: 2, unit: 'ev'},
      },
      {zoomFactor: 2, deviceId: 'wide', deviceZoom: 2},
    ]);
  });

  it('lists zoom presets on Android, with exposure as an index', async () => {
    installDevices([PIXEL]);

    expect(await camera.getLenses()).toMatchObject([
      {zoomFactor: 0.67, deviceId: '0', deviceZoom: 0.67},
      {
        zoomFactor: 1,
        exposureRange: {minimum: -24, maximum: 24, step: 1, unit: 'index'},
      },
      {zoomFactor: 2},
    ]);
  });

  it('lists none on a device without a camera', async () => {
    installDevices([]);

    expect(await camera.getLenses()).toEqual([]);
  });
});

describe('the session', () => {
  it.each([
    ['onStopped', 'stopped'],
    ['onInterruptionStarted', 'interrupted'],
    ['onError', 'failed'],
  ])('turns %s into the status %s', async (event, status) => {
    const {getState} = await startCamera(IPHONE_WIDE);

    act(() => getLibraryProps()[event]());

    expect(getState()).toEqual({status});
  });

  it('runs again after an interruption', async () => {
    const {getState} = await startCamera(IPHONE_WIDE);
    act(() =>
      getLibraryProps().onInterruptionStarted(
        'video-device-in-use-by-another-client',
      ),
    );

    await act(async () => getLibraryProps().onInterruptionEnded());

    expect(getState().status).toBe('running');
  });

  it('keeps running when Android cancels an exposure request', async () => {
    const {getState, nativeController} = await startCamera(PIXEL, {
      exposureBias: 3,
    });

    expect(nativeController.setExposureBias).toHaveBeenCalledWith(3);
    expect(getState().status).toBe('running');
  });

  it('streams no frames without a listener', async () => {
    await startCamera(PIXEL);

    expect(getLibraryProps().outputs).not.toContain('frameOutput');
  });

  it('returns a photo as a file URI', async () => {
    const {controller} = await startCamera(PIXEL);

    expect(await controller.takePhoto()).toBe('file:///cache/photo%201.jpg');
  });
});

describe('metering', () => {
  it.each([
    [IPHONE_WIDE, ['AE', 'AF']],
    [IPHONE_ULTRA_WIDE, ['AE']],
  ])(
    'meters only supported modes on a tap, and never white balance (%#)',
    async (device, expectedModes) => {
      const {controller, focusTo} = await startCamera(device);

      await controller.focusAt(POINT);

      expect(focusTo.mock.lastCall[1].modes).toEqual(expectedModes);
    },
  );

  it('locks without a time limit', async () => {
    const {controller, focusTo} = await startCamera(PIXEL);

    await controller.lockFocusAt(POINT);

    expect(focusTo).toHaveBeenCalledWith(POINT, {
      modes: ['AE', 'AF'],
      adaptiveness: 'locked',
      autoResetAfter: null,
    });
  });

  it('keeps the AE/AF lock when Android locks white balance', async () => {
    const {controller, focusTo} = await startCamera(PIXEL);
    await controller.lockFocusAt(POINT);

    const gains = await controller.lockWhiteBalance({x: 5, y: 5});

    expect(gains).toBeNull();
    expect(focusTo).toHaveBeenLastCalledWith(
      POINT,
      expect.objectContaining({modes: ['AE', 'AF', 'AWB']}),
    );
  });

  it('renews the AE/AF lock when white balance returns to automatic', async () => {
    const {controller, focusTo} = await startCamera(IPHONE_WIDE);
    await controller.lockFocusAt(POINT);

    await controller.unlockWhiteBalance();

    expect(focusTo.mock.calls[1]).toEqual(focusTo.mock.calls[0]);
  });

  it('restores the locked gains in a later iOS session', async () => {
    const gains = await (
      await startCamera(IPHONE_WIDE)
    ).controller.lockWhiteBalance(POINT);
    const {controller, nativeController} = await startCamera(IPHONE_WIDE);

    await controller.restoreWhiteBalance(gains);

    expect(nativeController.setWhiteBalanceLocked).toHaveBeenCalledWith(GAINS);
  });

  it('refuses the gains of another lens', async () => {
    const {controller} = await startCamera(IPHONE_ULTRA_WIDE);

    await expect(
      controller.restoreWhiteBalance({...GAINS, deviceId: 'wide'}),
    ).rejects.toThrow();
  });
});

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
    ['planar video-range Android', 'yuv-420-8-bit-video', [[123], [91], [175]]],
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
