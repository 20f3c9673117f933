import {useEffect} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {MOTION_DURATION_MS} from '../../helpers/theme';
import {
  clampOffset,
  getSwipeTargetIndex,
  MOMENTUM_SECONDS,
  NO_ZOOM,
  zoomAroundPoint,
  type Zoom,
  type ZoomLayout,
} from './pagerGeometry';

interface PagerOptions {
  index: number;
  pageCount: number;
  /** Distance in points from one page to the next. */
  pagePitch: number;
  layout: ZoomLayout;
  onIndexChange: (index: number) => void;
}

interface PagerGesture {
  gesture: ComposedGesture;
  /** The scroll position in pages. It is fractional during a swipe. */
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
}

const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE_PT = 24;
const MAX_OVERSCROLL_PAGES = 0.1;
const TIMING = {duration: MOTION_DURATION_MS, easing: Easing.out(Easing.quad)};

/** Pinch and double tap zoom the current page. A drag pans it while it is zoomed, and turns the page otherwise. */
export function usePagerGesture({
  index,
  pageCount,
  pagePitch,
  layout,
  onIndexChange,
}: PagerOptions): PagerGesture {
  const position = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    position.set(withTiming(index, TIMING));
  }, [index, position]);

  function animateZoom(target: Zoom): void {
    'worklet';
    zoom.set(withTiming({...target}, TIMING));
  }

  function getPannedZoom(deltaX: number, deltaY: number): Zoom {
    'worklet';
    const {scale, x, y} = zoom.get();
    return clampOffset({scale, x: x + deltaX, y: y + deltaY}, layout);
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({scaleChange, focalX, focalY}) => {
      const scale = zoom.get().scale * scaleChange;
      const focalPoint = {x: focalX, y: focalY};
      zoom.set(zoomAroundPoint(zoom.get(), scale, focalPoint, layout));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('doubleTap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .onStart(({x, y}) => {
      animateZoom(
        zoom.get().scale > 1
          ? NO_ZOOM
          : zoomAroundPoint(NO_ZOOM, DOUBLE_TAP_SCALE, {x, y}, layout),
      );
    });

  const drag = Gesture.Pan()
    .withTestId('drag')
    .averageTouches(true)
    .onChange(({changeX, changeY, numberOfPointers}) => {
      if (zoom.get().scale > 1) {
        zoom.set(getPannedZoom(changeX, changeY));
      } else if (numberOfPointers === 1) {
        position.set(
          clamp(
            position.get() - changeX / pagePitch,
            -MAX_OVERSCROLL_PAGES,
            pageCount - 1 + MAX_OVERSCROLL_PAGES,
          ),
        );
      }
    })
    .onEnd(({velocityX, velocityY}) => {
      if (zoom.get().scale > 1) {
        animateZoom(
          getPannedZoom(
            velocityX * MOMENTUM_SECONDS,
            velocityY * MOMENTUM_SECONDS,
          ),
        );
        // The first finger of a pinch may have moved the page.
        position.set(withTiming(index, TIMING));
        return;
      }
      const targetIndex = getSwipeTargetIndex({
        startIndex: index,
        pageCount,
        position: position.get(),
        velocity: -velocityX / pagePitch,
      });
      position.set(withTiming(targetIndex, TIMING));
      scheduleOnRN(onIndexChange, targetIndex);
    });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    position,
    zoom,
  };
}
