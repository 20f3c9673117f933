import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {scaleToFit} from '../../imaging/geometry/scaleToFit';
import type {Size} from '../../imaging/types';
import {HintText, type Hint} from './HintText';

interface PreviewFrameProps {
  /** Only its proportions matter. */
  pictureSize: Size;
  hint: Hint;
  renderPicture: (size: Size) => ReactNode;
}

/** Centers a picture at the largest size that leaves room for a hint under it. */
export function PreviewFrame({
  pictureSize,
  hint,
  renderPicture,
}: PreviewFrameProps): ReactElement {
  const [frameSize, handleFrameLayout] = useLayoutSize();
  const [hintSize, handleHintLayout] = useLayoutSize();
  const bounds = frameSize && {
    width: frameSize.width - 2 * spacing.screen,
    height: frameSize.height - (hintSize?.height ?? 0),
  };
  return (
    <View
      testID="preview-frame"
      onLayout={handleFrameLayout}
      style={styles.frame}>
      {bounds && (
        <View style={styles.picture}>
          {renderPicture(scaleToFit(pictureSize, bounds))}
        </View>
      )}
      <View onLayout={handleHintLayout} style={styles.hint}>
        <HintText {...hint} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
  },
  picture: {alignSelf: 'center'},
  hint: {paddingVertical: spacing.xs},
});
