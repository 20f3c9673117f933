import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ImageVersion, Thumbnail} from '../../catalog/types';
import {shadows} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import type {Size} from '../../imaging/types';
import {ImagePlaceholder, RenderedImage} from './RenderedImage';

interface ArtworkImageProps {
  /** `null` for a work whose image has not arrived from the sync server. */
  image: Thumbnail | ImageVersion | null;
  /** Draws the corrected file of an `ImageVersion` over its thumbnail. */
  isFullSize?: boolean;
  /** The image takes the largest size that fits in this box. Without it, it fills its parent's width. */
  bounds?: Size;
  hasShadow?: boolean;
  /** Omit it where nearby text already names the work. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A work's image, never cropped. */
export function ArtworkImage({
  image,
  isFullSize,
  bounds,
  hasShadow,
  accessibilityLabel,
  style,
}: ArtworkImageProps): ReactElement {
  const styles = useThemedStyles();
  const aspectRatio = image ? image.widthPx / image.heightPx : 1;
  const width = bounds
    ? Math.min(bounds.width, bounds.height * aspectRatio)
    : '100%';
  const hasLabel = accessibilityLabel !== undefined;
  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[
        styles.frame,
        {width, aspectRatio},
        hasShadow && styles.shadow,
        style,
      ]}>
      {image ? (
        <RenderedImage
          key={image.thumbPath}
          variant="thumbnail"
          versionId={'id' in image ? image.id : image.versionId}
          path={image.thumbPath}
        />
      ) : (
        <ImagePlaceholder />
      )}
      {isFullSize && image && 'id' in image && (
        <RenderedImage
          key={image.correctedPath}
          variant="corrected"
          versionId={image.id}
          path={image.correctedPath}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.edge]} />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  shadow: {boxShadow: shadows.artwork},
  // The text color at 12% opacity, so that pale paper keeps its edge.
  edge: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: `${colors.text}1F`,
  },
}));
