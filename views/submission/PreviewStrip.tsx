import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import type {SubmissionEntry} from '../../exporting/submission/planSubmission';
import type {SubmissionSettings} from '../../exporting/submission/submissionSettings';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';

const PREVIEW_COUNT = 3;
const PREVIEW_BOUNDS = {width: 76, height: 76};

interface PreviewStripProps {
  entries: SubmissionEntry[];
  padding: SubmissionSettings['padding'];
}

/** Shows the first images as the jury receives them. */
export function PreviewStrip({
  entries,
  padding,
}: PreviewStripProps): ReactElement {
  const styles = useThemedStyles();
  const isPadded = padding !== 'none';
  return (
    <View aria-hidden style={styles.strip}>
      {entries.slice(0, PREVIEW_COUNT).map(({work, currentVersion}) => (
        <View
          key={work.id}
          style={[styles.square, isPadded && {backgroundColor: padding}]}>
          <ArtworkImage
            image={currentVersion}
            bounds={PREVIEW_BOUNDS}
            hasShadow={!isPadded}
          />
        </View>
      ))}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  square: {...PREVIEW_BOUNDS, alignItems: 'center', justifyContent: 'center'},
}));
