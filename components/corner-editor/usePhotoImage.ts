import {skipToken} from '@reduxjs/toolkit/query/react';
import type {SkImage} from '@shopify/react-native-skia';
import {useMemo} from 'react';
import {sampleColor} from '../../imaging/color/sampleColor';
import {createSkiaImage} from '../../imaging/rendering/skiaPixels';
import type {Point, RgbColor} from '../../imaging/types';
import {useReadPhotoPixelsQuery} from '../../store/photos';

/** An upright sRGB copy of a photo, reduced for the screen. */
export interface PhotoImage {
  image: SkImage;
  /** Returns the uncorrected color around a normalized point. */
  readColor: (point: Point) => RgbColor;
}

interface PhotoImageResult {
  photoImage: PhotoImage | undefined;
  error: unknown;
  refetch: () => void;
}

/**
 * Decodes the stored photo at `path`. The image is left to the garbage collector,
 * because a `<Canvas>` can draw once more after its parent unmounts, and a disposed image throws.
 */
export function usePhotoImage(path: string | undefined): PhotoImageResult {
  const {
    currentData: pixels,
    error,
    refetch,
  } = useReadPhotoPixelsQuery(path ?? skipToken);
  const photoImage = useMemo(
    () =>
      pixels && {
        image: createSkiaImage(pixels),
        readColor: (point: Point) => sampleColor(pixels, point),
      },
    [pixels],
  );

  return {photoImage, error, refetch};
}
