import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Point, Size} from '../../../imaging/types';
import {messages} from '../messages';

interface TouchSurfaceProps {
  viewSize: Size | null;
  onTap: (point: Point) => void;
  onHold: (point: Point) => void;
}

export function TouchSurface({
  viewSize,
  onTap,
  onHold,
}: TouchSurfaceProps): ReactElement {
  const {formatMessage} = useIntl();
  const gesture = Gesture.Race(
    Gesture.LongPress()
      .withTestId('viewfinder-hold')
      .runOnJS(true)
      .onStart(({x, y}) => onHold({x, y})),
    Gesture.Tap()
      .withTestId('viewfinder-tap')
      .runOnJS(true)
      .onStart(({x, y}) => onTap({x, y})),
  );

  function applyActionAtCenter({nativeEvent}: AccessibilityActionEvent): void {
    if (viewSize) {
      const applyAction = nativeEvent.actionName === 'lock' ? onHold : onTap;
      applyAction({x: viewSize.width / 2, y: viewSize.height / 2});
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={formatMessage(messages.viewfinder)}
        accessibilityActions={[
          {name: 'activate', label: formatMessage(messages.focusAction)},
          {name: 'lock', label: formatMessage(messages.lockAction)},
        ]}
        onAccessibilityAction={applyActionAtCenter}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
