import path from 'node:path';
import {CameraSimulator} from '../dev/camera/CameraSimulator';

const SAMPLE_DIRECTORY = path.join(__dirname, '../dev/sample-artworks');
const IMAGE_SIZE = {width: 150, height: 200};

/** A suffix such as `lemons.jpg@90` rotates the image, which makes it a different work. */
async function readImage(imagePath: string) {
  // Most tests never start the camera, and need not load this native module.
  const sharp = require('sharp');
  const [fileName, rotationDegrees = 0] = imagePath.split('@');
  const bytes = await sharp(path.join(SAMPLE_DIRECTORY, fileName))
    .resize(IMAGE_SIZE.width)
    .rotate(Number(rotationDegrees))
    .jpeg({quality: 90})
    .toBuffer();
  return new Uint8Array(bytes);
}

/** A simulator with small frames and photos. It emits samples only when `emitSamples` is called. */
export function createTestCameraSimulator() {
  return new CameraSimulator({
    readImage,
    frameSize: IMAGE_SIZE,
    photoSize: IMAGE_SIZE,
  });
}
