import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Point, Size} from '../../imaging/types';
import {messages} from './messages';

interface EyedropperTargetProps {
  size: Size;
  /** Receives a point normalized to `size`. A screen reader picks the center. */
  onPick: (point: Point) => void;
}

/** Covers the picture and reports where it is tapped. */
export function EyedropperTarget({
  size,
  onPick,
}: EyedropperTargetProps): ReactElement {
  const {formatMessage} = useIntl();
  const tapGesture = Gesture.Tap()
    .withTestId('eyedropper-tap')
    .runOnJS(true)
    .onStart(({x, y}) => onPick({x: x / size.width, y: y / size.height}));
  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="button"
        aria-label={formatMessage(messages.whiteTarget)}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={() => onPick({x: 0.5, y: 0.5})}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
