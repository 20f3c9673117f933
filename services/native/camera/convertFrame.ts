import type {
  Frame,
  FramePlane as NativePlane,
} from 'react-native-vision-camera';
import type {CameraFrame, FramePlane} from '../../../imaging/frames/types';

function convertPlane(
  plane: NativePlane,
  pixelStride: number,
  byteOffset: number,
): FramePlane {
  'worklet';
  return {
    data: new Uint8Array(plane.getPixelBuffer(), byteOffset),
    pixelStride,
    rowStride: plane.bytesPerRow,
  };
}

/** Wraps the planes of a YUV frame without copying. The result is invalid once `frame` is disposed. */
export function convertFrame(frame: Frame, timeMs: number): CameraFrame {
  'worklet';
  const planes = frame.getPlanes();
  // iOS has one CbCr plane. Android has a Cb and a Cr plane, and derives their width from the strides.
  const isInterleaved = planes.length === 2;
  const chromaPixelStride = isInterleaved
    ? 2
    : Math.round(planes[1].bytesPerRow / planes[1].width);
  return {
    width: frame.width,
    height: frame.height,
    timeMs,
    orientation: frame.orientation,
    colorRange: frame.pixelFormat === 'yuv-420-8-bit-video' ? 'video' : 'full',
    luma: convertPlane(planes[0], 1, 0),
    chromaBlue: convertPlane(planes[1], chromaPixelStride, 0),
    chromaRed: isInterleaved
      ? convertPlane(planes[1], chromaPixelStride, 1)
      : convertPlane(planes[2], chromaPixelStride, 0),
  };
}
