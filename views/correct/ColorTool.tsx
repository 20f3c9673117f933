import {useEffect, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import type {BarAction} from '../../components/ActionBar';
import type {PhotoImage} from '../../components/corner-editor/usePhotoImage';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../helpers/theme';
import {isConvexQuad} from '../../imaging/geometry/quad';
import {rotateSize} from '../../imaging/geometry/scaleToFit';
import {
  FULL_FRAME,
  NEUTRAL_ADJUSTMENTS,
  type ColorAdjustments,
  type Size,
} from '../../imaging/types';
import {AdjustmentSlider} from './AdjustmentSlider';
import {CorrectedCanvas} from './CorrectedCanvas';
import {EyedropperTarget} from './EyedropperTarget';
import type {Hint} from './HintText';
import {messages} from './messages';
import {PreviewFrame} from './PreviewFrame';
import {ToolLayout} from './ToolLayout';
import type {CorrectionHistory} from './useCorrectionHistory';
import {useEyedropper} from './useEyedropper';

const ADJUSTMENT_NAMES = {
  light: ['exposure', 'contrast', 'saturation'],
  whitePoint: ['whiteTemp', 'whiteTint'],
} as const;

interface ColorToolProps {
  toolName: keyof typeof ADJUSTMENT_NAMES;
  history: CorrectionHistory;
  photoImage: PhotoImage;
  outputSize: Size;
}

/** The Light and White point tabs: sliders under a live preview of the result. */
export function ColorTool({
  toolName,
  history,
  photoImage,
  outputSize,
}: ColorToolProps): ReactElement {
  const {formatMessage} = useIntl();
  const {correction, renderableCorrection, applyChanges} = history;
  const {image} = photoImage;
  const {eyedropperHint, toggleEyedropper, pickWhite} = useEyedropper(
    photoImage,
    history,
  );
  const [isComparing, setIsComparing] = useState(false);
  const previewAdjustments = useSharedValue<ColorAdjustments>(correction);

  useEffect(
    () =>
      previewAdjustments.set(isComparing ? NEUTRAL_ADJUSTMENTS : correction),
    [correction, isComparing, previewAdjustments],
  );

  const adjustmentNames = ADJUSTMENT_NAMES[toolName];
  const hasEyedropper = toolName === 'whitePoint';
  const isPicking = hasEyedropper && eyedropperHint !== null;
  // The eyedropper shows the whole photo, because a gray card or a white wall lies outside the work.
  const preview = isPicking
    ? {
        correction: {...correction, corners: FULL_FRAME},
        size: rotateSize(
          {width: image.width(), height: image.height()},
          correction.rotationDegrees,
        ),
      }
    : {correction: renderableCorrection, size: outputSize};
  const eyedropperAction: BarAction = {
    icon: 'dropper',
    label: formatMessage(messages.pickWhite),
    isSelected: isPicking,
    onPress: toggleEyedropper,
  };

  function getHint(): Hint {
    if (isPicking) {
      return eyedropperHint;
    }
    if (isComparing) {
      return {kind: 'status', message: messages.comparing};
    }
    return isConvexQuad(correction.corners)
      ? {kind: 'instruction', message: messages.compareHint}
      : {kind: 'warning', message: messages.notConvexHint};
  }

  function renderPicture(size: Size): ReactElement {
    return (
      <>
        <CorrectedCanvas
          image={image}
          correction={preview.correction}
          adjustments={previewAdjustments}
          size={size}
        />
        {isPicking ? (
          <EyedropperTarget size={size} onPick={pickWhite} />
        ) : (
          <Touchable
            aria-label={formatMessage(messages.preview)}
            accessibilityHint={formatMessage(messages.compareHint)}
            onPressIn={() => setIsComparing(true)}
            onPressOut={() => setIsComparing(false)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </>
    );
  }

  return (
    <ToolLayout
      history={history}
      picture={
        <PreviewFrame
          pictureSize={preview.size}
          hint={getHint()}
          renderPicture={renderPicture}
        />
      }
      actions={hasEyedropper ? [eyedropperAction] : []}
      resetValues={Object.fromEntries(
        adjustmentNames.map(name => [name, NEUTRAL_ADJUSTMENTS[name]]),
      )}>
      {!isPicking && (
        <View style={styles.sliders}>
          {adjustmentNames.map(name => (
            <AdjustmentSlider
              key={name}
              name={name}
              value={correction[name]}
              onPreview={value =>
                previewAdjustments.set({...correction, [name]: value})
              }
              onCommit={value => applyChanges({[name]: value})}
            />
          ))}
        </View>
      )}
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  sliders: {paddingHorizontal: spacing.screen},
});
