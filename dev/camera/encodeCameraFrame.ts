import type {
  CameraFrame,
  ColorRange,
  FrameOrientation,
  FramePlane,
} from '../../imaging/frames/types';
import type {RgbaImage} from '../../imaging/types';

export interface FrameLayout {
  orientation: FrameOrientation;
  colorRange: ColorRange;
  chromaLayout: 'interleaved' | 'planar';
  rowPaddingBytes: number;
}

/** What an iPhone's back camera delivers in portrait. */
const DEFAULT_LAYOUT: FrameLayout = {
  orientation: 'left',
  colorRange: 'full',
  chromaLayout: 'interleaved',
  rowPaddingBytes: 16,
};

/** Returns the index of the upright pixel that a sensor stores at (x, y) of its buffer. */
function getUprightIndex(
  {width, height}: RgbaImage,
  orientation: FrameOrientation,
  x: number,
  y: number,
): number {
  switch (orientation) {
    case 'up':
      return y * width + x;
    case 'down':
      return (height - 1 - y) * width + (width - 1 - x);
    case 'left':
      return x * width + (width - 1 - y);
    case 'right':
      return (height - 1 - x) * width + y;
  }
}

function createPlane(
  width: number,
  height: number,
  pixelStride: number,
  rowPaddingBytes: number,
): FramePlane {
  const rowStride = width * pixelStride + rowPaddingBytes;
  return {data: new Uint8Array(rowStride * height), pixelStride, rowStride};
}

/** Converts an upright image with an even width and height to a camera's BT.601 YUV 4:2:0 buffer. */
export function encodeCameraFrame(
  image: RgbaImage,
  layout?: Partial<FrameLayout>,
): CameraFrame {
  const {orientation, colorRange, chromaLayout, rowPaddingBytes} = {
    ...DEFAULT_LAYOUT,
    ...layout,
  };
  const isSideways = orientation === 'left' || orientation === 'right';
  const width = isSideways ? image.height : image.width;
  const height = isSideways ? image.width : image.height;
  const [lumaOffset, lumaScale, chromaScale] =
    colorRange === 'video' ? [16, 219 / 255, 224 / 255] : [0, 1, 1];

  const luma = createPlane(width, height, 1, rowPaddingBytes);
  const isInterleaved = chromaLayout === 'interleaved';
  const chromaBlue = createPlane(
    width / 2,
    height / 2,
    isInterleaved ? 2 : 1,
    rowPaddingBytes,
  );
  const chromaRed = {
    ...chromaBlue,
    data: isInterleaved ? chromaBlue.data.subarray(1) : chromaBlue.data.slice(),
  };

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = 4 * getUprightIndex(image, orientation, x, y);
      const red = image.data[offset];
      const blue = image.data[offset + 2];
      const gray = 0.299 * red + 0.587 * image.data[offset + 1] + 0.114 * blue;
      luma.data[y * luma.rowStride + x] = Math.round(
        lumaOffset + gray * lumaScale,
      );
      if (x % 2 === 0 && y % 2 === 0) {
        const chromaOffset =
          (y * chromaBlue.rowStride + x * chromaBlue.pixelStride) / 2;
        chromaBlue.data[chromaOffset] = Math.min(
          255,
          Math.round(128 + ((blue - gray) / 1.772) * chromaScale),
        );
        chromaRed.data[chromaOffset] = Math.min(
          255,
          Math.round(128 + ((red - gray) / 1.402) * chromaScale),
        );
      }
    }
  }
  return {
    width,
    height,
    timeMs: 0,
    orientation,
    colorRange,
    luma,
    chromaBlue,
    chromaRed,
  };
}
