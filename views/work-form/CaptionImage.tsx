import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {ImageVersion} from '../../catalog/types';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';

/** Leaves room for the title and the dimensions above the keyboard. */
const FRACTION_OF_DISPLAY_HEIGHT = 0.2;
const MAX_WIDTH_PT = 248;

export function CaptionImage({
  version,
}: {
  version: ImageVersion | null;
}): ReactElement {
  const styles = useThemedStyles();
  const height = useSafeAreaFrame().height * FRACTION_OF_DISPLAY_HEIGHT;
  return (
    <View style={[styles.panel, {height: height + 2 * spacing.lg}]}>
      <ArtworkImage
        image={version}
        bounds={{width: MAX_WIDTH_PT, height}}
        hasShadow
      />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
}));
