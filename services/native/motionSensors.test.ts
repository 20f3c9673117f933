import {Accelerometer, DeviceMotion} from 'expo-sensors';
import {AppState, Platform} from 'react-native';
import {motionSensors} from './motionSensors';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  });
  return {Accelerometer: createSensor(), DeviceMotion: createSensor()};
});

let mockOrientation = 'up';
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    createOrientationManager: () => ({
      startOrientationUpdates: onChanged => onChanged(mockOrientation),
      stopOrientationUpdates: () => {},
    }),
  },
}));

const SCREEN_UP = {
  x: expect.closeTo(0),
  y: expect.closeTo(0),
  z: expect.closeTo(-1),
};
const subscription = {remove: jest.fn()};
const listener = {onSample: jest.fn(), onUnavailable: jest.fn()};
const flushPromises = () => new Promise(setImmediate);

function subscribeOnDevice(availableSensors) {
  for (const sensor of [Accelerometer, DeviceMotion]) {
    sensor.isAvailableAsync.mockResolvedValue(
      availableSensors.includes(sensor),
    );
    sensor.addListener.mockReturnValue(subscription);
  }
  return motionSensors.subscribe(listener);
}

async function emitMeasurement(sensor, measurement) {
  subscribeOnDevice([sensor]);
  await flushPromises();
  sensor.addListener.mock.lastCall[0](measurement);
}

afterEach(() => {
  jest.clearAllMocks();
  mockOrientation = 'up';
});

it('separates gravity from the movement of the hand', async () => {
  await emitMeasurement(DeviceMotion, {
    acceleration: {x: 2, y: 0, z: 0.5},
    accelerationIncludingGravity: {x: 2, y: 0, z: -9.31},
    rotationRate: {alpha: 0, beta: 0, gamma: 0},
  });

  expect(listener.onSample).toHaveBeenCalledWith({
    gravity: SCREEN_UP,
    rotationRate: 0,
  });
});

it.each([
  ['iOS', {alpha: 90, beta: 0, gamma: 0}],
  ['Android', {alpha: 0, beta: 0, gamma: 90}],
])(
  'converts a turn about z on %s to rad/s',
  async (_platform, rotationRate) => {
    await emitMeasurement(DeviceMotion, {
      acceleration: {x: 0, y: 0, z: 0},
      accelerationIncludingGravity: {x: 0, y: 0, z: -9.81},
      rotationRate,
    });

    expect(listener.onSample.mock.lastCall[0].rotationRate).toBeCloseTo(
      Math.PI / 2,
    );
  },
);

it('skips an Android event from before all sensors have reported', async () => {
  await emitMeasurement(DeviceMotion, {
    acceleration: {x: 0, y: 0, z: 0},
    interval: 33,
    orientation: 0,
  });

  expect(listener.onSample).not.toHaveBeenCalled();
});

it.each([
  ['ios', -1],
  ['android', 1],
])(
  'reads gravity from the accelerometer on %s without a gyroscope',
  async (platform, z) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await emitMeasurement(Accelerometer, {x: 0, y: 0, z, timestamp: 1});

    expect(listener.onSample).toHaveBeenCalledWith({
      gravity: SCREEN_UP,
      rotationRate: 0,
    });
  },
);

it.each([
  ['ios', 'left'],
  ['android', 'right'],
])(
  'follows the interface of a tablet turned counterclockwise on %s',
  async (platform, orientation) => {
    jest.replaceProperty(Platform, 'OS', platform);
    mockOrientation = orientation;

    await emitMeasurement(DeviceMotion, {
      acceleration: {x: 0, y: 0, z: 0},
      accelerationIncludingGravity: {x: -9.81, y: 0, z: 0},
      rotationRate: {alpha: 0, beta: 0, gamma: 0},
    });

    expect(listener.onSample.mock.lastCall[0].gravity.y).toBeCloseTo(-1);
  },
);

it('reports a device without sensors', async () => {
  subscribeOnDevice([]);
  await flushPromises();

  expect(listener.onUnavailable).toHaveBeenCalled();
});

it('stops a sensor that was still starting', async () => {
  const unsubscribe = subscribeOnDevice([DeviceMotion]);

  unsubscribe();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalled();
});

it('stops the sensors that Android restarts without a listener', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const unsubscribe = subscribeOnDevice([DeviceMotion]);
  await unsubscribe();
  subscription.remove.mockClear();

  AppState.addEventListener.mock.lastCall[1]('active');
  DeviceMotion.addListener.mock.lastCall[0]({interval: 33, orientation: 0});

  expect(subscription.remove).toHaveBeenCalled();
});
