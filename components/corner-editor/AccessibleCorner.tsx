import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {getMoveActions} from '../../helpers/getMoveActions';
import {rotateQuad} from '../../imaging/geometry/quad';
import {
  FULL_FRAME,
  type Point,
  type Quad,
  type RotationDegrees,
} from '../../imaging/types';
import {
  getPhotoOffset,
  getViewCorners,
  HANDLE_TARGET_PT,
  type EditorLayout,
} from './editorLayout';
import {moveHandle} from './handles';
import {messages} from './messages';

interface AccessibleCornerProps {
  index: number;
  corners: Quad;
  layout: EditorLayout;
  rotationDegrees: RotationDegrees;
  onChange: (corners: Quad) => void;
}

const STEP_FRACTION_OF_PHOTO = 0.01;
const SCREEN_CORNERS = [
  {label: messages.topLeft, outward: {x: -1, y: -1}},
  {label: messages.topRight, outward: {x: 1, y: -1}},
  {label: messages.bottomRight, outward: {x: 1, y: 1}},
  {label: messages.bottomLeft, outward: {x: -1, y: 1}},
];

/** Exposes a corner to screen readers. Adjusting moves it outward or inward, and custom actions move it along one axis. */
export function AccessibleCorner({
  index,
  corners,
  layout,
  rotationDegrees,
  onChange,
}: AccessibleCornerProps): ReactElement {
  const {formatMessage} = useIntl();
  const {label, outward} = SCREEN_CORNERS[(index + rotationDegrees / 90) % 4];
  const center = getViewCorners(layout, corners)[index];
  const [topLeft, , bottomRight] = getViewCorners(
    layout,
    rotateQuad(FULL_FRAME, rotationDegrees),
  );
  const photoWidthPt = bottomRight.x - topLeft.x;
  const photoHeightPt = bottomRight.y - topLeft.y;

  function moveCorner({nativeEvent}: AccessibilityActionEvent): void {
    const directions: Record<string, Point> = {
      increment: outward,
      decrement: {x: -outward.x, y: -outward.y},
      moveLeft: {x: -1, y: 0},
      moveRight: {x: 1, y: 0},
      moveUp: {x: 0, y: -1},
      moveDown: {x: 0, y: 1},
    };
    const {x, y} = directions[nativeEvent.actionName];
    const offset = getPhotoOffset(layout, {
      x: x * STEP_FRACTION_OF_PHOTO * photoWidthPt,
      y: y * STEP_FRACTION_OF_PHOTO * photoHeightPt,
    });
    onChange(moveHandle(corners, {kind: 'corner', index}, offset));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={formatMessage(label)}
      aria-valuetext={formatMessage(messages.position, {
        x: (center.x - topLeft.x) / photoWidthPt,
        y: (center.y - topLeft.y) / photoHeightPt,
      })}
      accessibilityActions={getMoveActions(formatMessage)}
      onAccessibilityAction={moveCorner}
      style={[
        styles.target,
        {
          left: center.x - HANDLE_TARGET_PT / 2,
          top: center.y - HANDLE_TARGET_PT / 2,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: HANDLE_TARGET_PT,
    height: HANDLE_TARGET_PT,
  },
});
