/** Runs Viro's real JavaScript components. Only its native modules and views are replaced. */
import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {NativeModules, PixelRatio, Platform} from 'react-native';
import {checkArCoreAvailability} from '../../../modules/arcore-availability/ArCoreAvailability';
import {
  emitAnchorEvent,
  emitSceneEvent,
  getNativeProps,
} from '../../../test/native-modules/viroEvents';
import {getTrackingIssue} from '../../../wall/tracking';
import {augmentedReality} from './augmentedReality';

jest.mock('../../../modules/arcore-availability/ArCoreAvailability', () => ({
  checkArCoreAvailability: jest.fn(),
}));

const VIEW_SIZE = {width: 400, height: 800};
const PLACED_WORK = {
  imageUri: 'file:///work.jpg',
  sizeMeters: {width: 0.8, height: 0.6},
  pose: {position: [1, 2, 3], yawRadians: Math.PI / 2},
};

const navigatorModule = {
  cleanup: jest.fn(),
  takeScreenshot: jest.fn(),
  unproject: jest.fn(),
};
const materials = {};

/** A camera at the origin with a vertical field of view of 90°. */
async function unprojectPixel(_viewTag, [, y, depth]) {
  const distance = 0.02 + 50 * depth;
  const slope = 1 - (2 * y) / (VIEW_SIZE.height * PixelRatio.get());
  return {position: [0, slope * distance, -distance]};
}

beforeEach(() => {
  // Viro logs when it is loaded.
  jest.spyOn(console, 'log').mockImplementation(() => {});
  navigatorModule.unproject.mockImplementation(unprojectPixel);
  NativeModules.VRTARSceneNavigatorModule = navigatorModule;
  NativeModules.VRTMaterialManager = {
    setJSMaterials: added => Object.assign(materials, added),
  };
  Platform.OS = 'ios';
});

function startSession() {
  const props = {ref: createRef(), size: VIEW_SIZE, onCameraChange: jest.fn()};
  render(<augmentedReality.View {...props} placedWork={null} />);
  return {
    session: props.ref.current,
    onCameraChange: props.onCameraChange,
    placeWork: work =>
      screen.rerender(<augmentedReality.View {...props} placedWork={work} />),
  };
}

describe('availability', () => {
  it.each(['ios', 'android'])(
    'is unsupported on %s when Viro is not linked',
    async platform => {
      Platform.OS = platform;
      delete NativeModules.VRTARSceneNavigatorModule;

      expect(await augmentedReality.getAvailability()).toBe('unsupported');
    },
  );

  it.each([
    [true, 'supported'],
    [false, 'unsupported'],
  ])('maps ARKit support %s to %s', async (isARSupported, expected) => {
    NativeModules.VRTARUtils = {
      isARSupported: callback => callback(null, {isARSupported}),
    };

    expect(await augmentedReality.getAvailability()).toBe(expected);
  });

  it.each([
    ['SUPPORTED_INSTALLED', 'supported'],
    ['SUPPORTED_NOT_INSTALLED', 'needsInstall'],
    ['SUPPORTED_APK_TOO_OLD', 'needsInstall'],
    ['UNSUPPORTED_DEVICE_NOT_CAPABLE', 'unsupported'],
  ])('maps ARCore result %s to %s', async (result, expected) => {
    Platform.OS = 'android';
    checkArCoreAvailability.mockResolvedValue(result);

    expect(await augmentedReality.getAvailability()).toBe(expected);
  });

  it('rejects when ARCore cannot tell', async () => {
    Platform.OS = 'android';
    checkArCoreAvailability.mockResolvedValue('UNKNOWN_TIMED_OUT');

    await expect(augmentedReality.getAvailability()).rejects.toThrow(
      'UNKNOWN_TIMED_OUT',
    );
  });
});

describe('tracking', () => {
  it.each`
    platform     | state | reason | intensity | hasWall  | expectedIssue
    ${'ios'}     | ${2}  | ${2}   | ${1000}   | ${true}  | ${'movingTooFast'}
    ${'ios'}     | ${2}  | ${3}   | ${1000}   | ${true}  | ${'lowDetail'}
    ${'ios'}     | ${2}  | ${3}   | ${100}    | ${true}  | ${'tooDark'}
    ${'ios'}     | ${3}  | ${1}   | ${100}    | ${false} | ${'tooDark'}
    ${'ios'}     | ${1}  | ${1}   | ${1000}   | ${false} | ${'mapping'}
    ${'ios'}     | ${3}  | ${1}   | ${280}    | ${false} | ${'mapping'}
    ${'ios'}     | ${3}  | ${1}   | ${100}    | ${true}  | ${null}
    ${'android'} | ${1}  | ${2}   | ${1000}   | ${true}  | ${'movingTooFast'}
    ${'android'} | ${1}  | ${3}   | ${1000}   | ${true}  | ${'lowDetail'}
    ${'android'} | ${1}  | ${4}   | ${2000}   | ${true}  | ${'tooDark'}
    ${'android'} | ${1}  | ${1}   | ${280}    | ${false} | ${'tooDark'}
    ${'android'} | ${1}  | ${1}   | ${2000}   | ${false} | ${'mapping'}
    ${'android'} | ${3}  | ${1}   | ${1000}   | ${false} | ${'mapping'}
    ${'android'} | ${3}  | ${1}   | ${1000}   | ${true}  | ${null}
  `(
    'is $expectedIssue on $platform for state $state, reason $reason, light $intensity, hasWall $hasWall',
    async ({platform, state, reason, intensity, hasWall, expectedIssue}) => {
      Platform.OS = platform;
      const {session} = startSession();

      await emitSceneEvent('onTrackingUpdated', {state, reason});
      await emitSceneEvent('onAmbientLightUpdate', {
        ambientLightInfo: {intensity, color: '#ffffff'},
      });

      expect(getTrackingIssue(session.getTrackingSample(), hasWall)).toBe(
        expectedIssue,
      );
    },
  );
});

describe('planes', () => {
  it.each([
    [
      [90, 0, 0],
      [0, 0, 1],
    ],
    [
      [90, 30, 0],
      [0.5, 0, 0.866],
    ],
    [
      [-90, 30, 180],
      [0.5, 0, -0.866],
    ],
    // Gimbal lock, where Viro sets the x angle to 0.
    [
      [0, 90, -90],
      [1, 0, 0],
    ],
  ])(
    'converts the rotation %j to the normal %j',
    async (rotation, expectedNormal) => {
      const {session} = startSession();

      await emitAnchorEvent('onAnchorFound', {rotation});

      expect(session.getPlanes()[0].normal).toEqual(
        expectedNormal.map(value => expect.closeTo(value)),
      );
    },
  );

  it('ignores a horizontal plane', async () => {
    const {session} = startSession();

    await emitAnchorEvent('onAnchorFound', {alignment: 'HorizontalUpward'});

    expect(session.getPlanes()).toEqual([]);
  });

  it('replaces an updated plane', async () => {
    const {session} = startSession();
    await emitAnchorEvent('onAnchorFound');

    await emitAnchorEvent('onAnchorUpdated', {width: 4, height: 3});

    expect(session.getPlanes()).toMatchObject([{radiusMeters: 5}]);
  });

  it('drops a removed plane', async () => {
    const {session} = startSession();
    await emitAnchorEvent('onAnchorFound');

    await emitAnchorEvent('onAnchorRemoved');

    expect(session.getPlanes()).toEqual([]);
  });
});

describe('camera', () => {
  it.each([
    ['measured', unprojectPixel, Math.PI / 2],
    ['default', async () => ({position: [0, 0, 0]}), 1.13],
  ])(
    'is reported with the %s field of view',
    async (_name, unproject, expectedRadians) => {
      navigatorModule.unproject.mockImplementation(unproject);
      const {onCameraChange} = startSession();
      await emitAnchorEvent('onAnchorFound');

      await emitSceneEvent('onCameraTransformUpdate', {
        cameraTransform: [1, 2, 3, 0, 0, 0, 0, 0, -1, 0, 1, 0],
      });

      expect(onCameraChange).toHaveBeenCalledWith({
        position: [1, 2, 3],
        forward: [0, 0, -1],
        up: [0, 1, 0],
        verticalFieldOfViewRadians: expect.closeTo(expectedRadians),
      });
    },
  );
});

describe('scene', () => {
  it('uses no cloud provider', () => {
    startSession();

    expect(getNativeProps('VRTARSceneNavigator')).toMatchObject({
      cloudAnchorProvider: 'none',
      geospatialAnchorProvider: 'none',
    });
  });

  it('shows a work that is placed after the first render', () => {
    startSession().placeWork(PLACED_WORK);

    expect(getNativeProps('VRTViewContainer')).toMatchObject({
      position: [1, 2, 3],
      rotation: [0, 90, 0],
    });
    expect(getNativeProps('VRTImage').scale).toEqual([0.8, 0.6, 1]);
  });

  it('draws the work without lighting or tone mapping', () => {
    startSession().placeWork(PLACED_WORK);

    const [materialName] = getNativeProps('VRTImage').materials;
    expect(materials[materialName].lightingModel).toBe('Constant');
    expect(getNativeProps('VRTARSceneNavigator')).toMatchObject({
      hdrEnabled: false,
      bloomEnabled: false,
    });
  });
});

describe('takeSnapshot', () => {
  it('returns a file URI and does not use the camera roll', async () => {
    navigatorModule.takeScreenshot.mockResolvedValue({
      success: true,
      url: '/viro media/wall-view.png',
      errorCode: -1,
    });

    const uri = await startSession().session.takeSnapshot();

    const [, , savesToCameraRoll] =
      navigatorModule.takeScreenshot.mock.lastCall;
    expect(uri).toBe('file:///viro%20media/wall-view.png');
    expect(savesToCameraRoll).toBe(false);
  });

  it('rejects when Viro resolves with a failure', async () => {
    navigatorModule.takeScreenshot.mockResolvedValue({
      success: false,
      url: null,
      errorCode: 3,
    });

    await expect(startSession().session.takeSnapshot()).rejects.toThrow(
      'errorCode=3',
    );
  });
});
