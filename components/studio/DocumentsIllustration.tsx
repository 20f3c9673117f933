import type {ReactElement} from 'react';
import {
  Image,
  View,
  type ImageSourcePropType,
  type ImageStyle,
  type ViewStyle,
} from 'react-native';
import {
  fixedColors,
  LIGHT_THEME,
  radii,
  shadows,
  spacing,
} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
import blueFern from '../pictures/blue-fern.jpg';
import harborDusk from '../pictures/harbor-dusk.jpg';
import redField from '../pictures/red-field.jpg';

/** Three fanned pages, each with a picture. */
export function DocumentsIllustration(): ReactElement {
  const styles = useThemedStyles();
  return (
    <View aria-hidden style={styles.panel}>
      <Page
        picture={blueFern}
        pictureSize={styles.portrait}
        placement={styles.leftPage}
      />
      <Page
        picture={redField}
        pictureSize={styles.portrait}
        placement={styles.rightPage}
      />
      <Page
        picture={harborDusk}
        pictureSize={styles.landscape}
        placement={styles.frontPage}
      />
    </View>
  );
}

interface PageProps {
  picture: ImageSourcePropType;
  pictureSize: ImageStyle;
  placement: ViewStyle;
}

function Page({picture, pictureSize, placement}: PageProps): ReactElement {
  const styles = useThemedStyles();
  return (
    <View style={[styles.page, placement]}>
      <View style={styles.heading} />
      <Image source={picture} style={pictureSize} />
      <View style={[styles.line, styles.firstLine]} />
      <View style={styles.line} />
      <View style={[styles.line, styles.lastLine]} />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  panel: {
    height: 176,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  page: {
    position: 'absolute',
    alignItems: 'center',
    width: 104,
    height: 146,
    backgroundColor: fixedColors.white,
    boxShadow: `${shadows.control}, ${shadows.artwork}`,
  },
  frontPage: {top: 18},
  leftPage: {top: 34, transform: [{translateX: -84}, {rotate: '-7deg'}]},
  rightPage: {top: 34, transform: [{translateX: 84}, {rotate: '7deg'}]},
  heading: {
    width: 48,
    height: 5,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    backgroundColor: LIGHT_THEME.colors.text,
  },
  portrait: {width: 50, height: 66},
  landscape: {width: 80, height: 60},
  line: {
    width: 72,
    height: 2,
    marginTop: 6,
    backgroundColor: LIGHT_THEME.colors.track,
  },
  firstLine: {marginTop: spacing.sm},
  lastLine: {width: 56},
}));
