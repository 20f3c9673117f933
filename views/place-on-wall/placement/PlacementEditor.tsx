import {useMemo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue, type DerivedValue} from 'react-native-reanimated';
import {getMoveActions} from '../../../helpers/getMoveActions';
import {hasLargeText} from '../../../helpers/hasLargeText';
import type {Matrix3} from '../../../imaging/geometry/matrix3';
import type {Point, Size} from '../../../imaging/types';
import {
  dragPlacement,
  projectVisiblePoint,
  shiftPlacement,
  snapScale,
} from '../../../wall/placement';
import type {WallArtwork} from '../../../wall/wallArtwork';
import {messages} from '../messages';
import {describeSize} from './describeSize';
import {SizeLabel} from './SizeLabel';
import type {PlacementState} from './usePlacement';

interface PlacementEditorProps extends PlacementState {
  artwork: WallArtwork;
  wallToView: DerivedValue<Matrix3 | null>;
  viewSize: Size;
  isScaleUncertain?: boolean;
}

const MOVE_STEP_METERS = 0.1;
const SCALE_STEP = 0.1;

/** Covers a view of the wall. It moves and resizes the work by touch or by a screen reader's actions. */
export function PlacementEditor({
  artwork,
  wallToView,
  viewSize,
  isScaleUncertain = false,
  placement,
  sharedPlacement,
  setPlacement,
}: PlacementEditorProps): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const pinchStartScale = useSharedValue(1);
  const sizeText = describeSize(
    intl,
    artwork,
    placement.scale,
    isScaleUncertain,
  );

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .withTestId('work-drag')
          .averageTouches(true)
          .onChange(({changeX, changeY}) => {
            const homography = wallToView.get();
            if (homography) {
              setPlacement(
                dragPlacement(
                  sharedPlacement.get(),
                  {x: changeX, y: changeY},
                  homography,
                  viewSize,
                ),
              );
            }
          }),
        Gesture.Pinch()
          .withTestId('work-pinch')
          .onStart(() => pinchStartScale.set(sharedPlacement.get().scale))
          .onUpdate(({scale}) =>
            setPlacement({
              ...sharedPlacement.get(),
              scale: snapScale(pinchStartScale.get() * scale),
            }),
          ),
      ),
    [pinchStartScale, setPlacement, sharedPlacement, viewSize, wallToView],
  );

  function resizeWork(scaleChange: number): void {
    setPlacement({
      ...placement,
      scale: snapScale(placement.scale + scaleChange),
    });
  }

  function moveWork(wallOffset: Point): void {
    const homography = wallToView.get();
    if (!homography) {
      return;
    }
    const nextPlacement = shiftPlacement(
      placement,
      wallOffset,
      homography,
      viewSize,
    );
    setPlacement(nextPlacement);
    const center = projectVisiblePoint(homography, nextPlacement.center);
    if (center) {
      AccessibilityInfo.announceForAccessibility(
        formatMessage(messages.position, {
          x: center.x / viewSize.width,
          y: center.y / viewSize.height,
        }),
      );
    }
  }

  const actions: Record<string, () => void> = {
    increment: () => resizeWork(SCALE_STEP),
    decrement: () => resizeWork(-SCALE_STEP),
    moveLeft: () => moveWork({x: -MOVE_STEP_METERS, y: 0}),
    moveRight: () => moveWork({x: MOVE_STEP_METERS, y: 0}),
    moveUp: () => moveWork({x: 0, y: -MOVE_STEP_METERS}),
    moveDown: () => moveWork({x: 0, y: MOVE_STEP_METERS}),
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={formatMessage(messages.workOnWall, {
          title: artwork.work.title,
        })}
        aria-valuetext={sizeText}
        accessibilityActions={getMoveActions(formatMessage)}
        onAccessibilityAction={event => actions[event.nativeEvent.actionName]()}
        style={styles.editor}>
        {/* A large label would hide the work, so `PlacementActions` shows it instead. */}
        {!hasLargeText() && (
          <SizeLabel
            text={sizeText}
            sizeMeters={artwork.sizeMeters}
            placement={sharedPlacement}
            wallToView={wallToView}
            viewSize={viewSize}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  editor: {...StyleSheet.absoluteFill, overflow: 'hidden'},
});
