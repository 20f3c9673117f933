import type {ReactElement} from 'react';
import {Image, PixelRatio, StyleSheet} from 'react-native';
import type {ImageVersion} from '../../catalog/types';
import {useServices} from '../../helpers/useServices';
import {fitLongEdge} from '../../imaging/geometry/fitSize';
import type {Size} from '../../imaging/types';

interface HighResolutionLayerProps {
  version: ImageVersion;
  /** The size of the image that this one covers. */
  size: Size;
}

const MAX_LONG_EDGE_PX = 4096;

/** Android refuses to draw a bitmap of over 100 MB, which is 26 megapixels. */
const MAX_UNRESIZED_PIXEL_COUNT = 16e6;

/**
 * Keeps a zoomed image sharp. A file is decoded at the size of its view, so this view
 * is laid out with one display pixel per image pixel, and then scaled down to `size`.
 */
export function HighResolutionLayer({
  version: {correctedPath, widthPx, heightPx},
  size,
}: HighResolutionLayerProps): ReactElement {
  const {files} = useServices();
  const sizePx = fitLongEdge(
    {width: widthPx, height: heightPx},
    MAX_LONG_EDGE_PX,
  );
  const layoutScale = sizePx.width / PixelRatio.get() / size.width;
  const isResized = widthPx * heightPx > MAX_UNRESIZED_PIXEL_COUNT;
  return (
    <Image
      source={{uri: files.getUri(correctedPath)}}
      resizeMode="stretch"
      resizeMethod={isResized ? 'resize' : 'none'}
      fadeDuration={0}
      style={[
        styles.image,
        {
          width: size.width * layoutScale,
          height: size.height * layoutScale,
          transform: [{scale: 1 / layoutScale}],
        },
      ]}
      testID="highResolution"
    />
  );
}

const styles = StyleSheet.create({image: {position: 'absolute'}});
