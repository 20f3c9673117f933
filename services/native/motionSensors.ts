import {
  Accelerometer,
  DeviceMotion,
  type AccelerometerMeasurement,
  type DeviceMotionMeasurement,
} from 'expo-sensors';
import {AppState, Platform} from 'react-native';
import {VisionCamera, type CameraOrientation} from 'react-native-vision-camera';
import type {
  MotionListener,
  MotionSample,
  MotionSensors,
} from '../MotionSensors';

const SAMPLE_INTERVAL_MS = 33;
const STANDARD_GRAVITY_METERS_PER_SECOND_SQUARED = 9.80665;

interface Subscription {
  remove(): void;
}

let appStateSubscription: Subscription | undefined;

/** Returns null for Android's first events, which lack the sensors that have not reported yet. */
function convertDeviceMotion({
  acceleration,
  accelerationIncludingGravity,
  rotationRate,
}: Partial<DeviceMotionMeasurement>): MotionSample | null {
  if (!acceleration || !accelerationIncludingGravity || !rotationRate) {
    return null;
  }
  const getGravity = (axis: 'x' | 'y' | 'z'): number =>
    (accelerationIncludingGravity[axis] - acceleration[axis]) /
    STANDARD_GRAVITY_METERS_PER_SECOND_SQUARED;
  // The platforms assign the three angles to different axes, which the magnitude ignores.
  const degreesPerSecond = Math.hypot(
    rotationRate.alpha,
    rotationRate.beta,
    rotationRate.gamma,
  );
  return {
    gravity: {x: getGravity('x'), y: getGravity('y'), z: getGravity('z')},
    rotationRate: (degreesPerSecond * Math.PI) / 180,
  };
}

function convertAcceleration({
  x,
  y,
  z,
}: AccelerometerMeasurement): MotionSample {
  // Android reports the force that holds the phone up, and iOS the pull of gravity.
  const sign = Platform.OS === 'android' ? -1 : 1;
  return {gravity: {x: sign * x, y: sign * y, z: sign * z}, rotationRate: 0};
}

/** Converts from the device's axes to those of the interface, which rotates on a tablet. */
function rotateSample(
  {gravity, rotationRate}: MotionSample,
  orientation: CameraOrientation,
): MotionSample {
  // A device turned counterclockwise is `right` on Android and `left` on iOS.
  const orientationsByQuarterTurn =
    Platform.OS === 'android'
      ? ['up', 'right', 'down', 'left']
      : ['up', 'left', 'down', 'right'];
  const angle = (orientationsByQuarterTurn.indexOf(orientation) * Math.PI) / 2;
  const x = gravity.x * Math.cos(angle) - gravity.y * Math.sin(angle);
  const y = gravity.x * Math.sin(angle) + gravity.y * Math.cos(angle);
  return {gravity: {x, y, z: gravity.z}, rotationRate};
}

/**
 * Once it has been used, Android's DeviceMotion restarts its five sensors at each return to the
 * foreground, even without a listener. Only the removal of its last listener stops them.
 */
function stopUnusedSensorsOnResume(): void {
  appStateSubscription?.remove();
  appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      // A removal before the first event could precede the native restart.
      const subscription = DeviceMotion.addListener(() =>
        subscription.remove(),
      );
    }
  });
}

/** DeviceMotion needs a gyroscope, which some Android phones lack. */
async function startSensors(
  listener: MotionListener,
): Promise<Subscription | null> {
  if (await DeviceMotion.isAvailableAsync()) {
    if (Platform.OS === 'android') {
      stopUnusedSensorsOnResume();
    }
    DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
    return DeviceMotion.addListener(measurement => {
      const sample = convertDeviceMotion(measurement);
      if (sample) {
        listener.onSample(sample);
      }
    });
  }
  if (await Accelerometer.isAvailableAsync()) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    return Accelerometer.addListener(measurement =>
      listener.onSample(convertAcceleration(measurement)),
    );
  }
  listener.onUnavailable();
  return null;
}

export const motionSensors: MotionSensors = {
  subscribe(listener) {
    // On iOS, DeviceMotion's own `orientation` is that of the device and not of the interface.
    const orientationManager =
      VisionCamera.createOrientationManager('interface');
    let orientation: CameraOrientation = 'up';
    orientationManager.startOrientationUpdates(nextOrientation => {
      orientation = nextOrientation;
    });
    const pendingSubscription = startSensors({
      onSample: sample => listener.onSample(rotateSample(sample, orientation)),
      onUnavailable: listener.onUnavailable,
    });
    return async () => {
      orientationManager.stopOrientationUpdates();
      (await pendingSubscription)?.remove();
    };
  },
};
