/** The axes turn with the interface: x points right, y up, and z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface MotionSample {
  /** Points toward the ground, in g. A phone that lies screen up reads z = −1. */
  gravity: Vector3;
  /** The angular speed about any axis, in rad/s. It is 0 on a phone without a gyroscope. */
  rotationRate: number;
}

export interface MotionListener {
  onSample(sample: MotionSample): void;
  /** Called instead of `onSample` on a device that cannot measure gravity. */
  onUnavailable(): void;
}

export interface MotionSensors {
  /** Starts the sensors, and returns a function that stops them. */
  subscribe(listener: MotionListener): () => void;
}
