import {useEffect} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Quad} from '../../imaging/types';
import {
  getPhotoOffset,
  getViewCorners,
  type EditorLayout,
} from './editorLayout';
import {findHandle, moveHandle, type Drag} from './handles';

export interface DragValues {
  viewCorners: DerivedValue<Quad>;
  drag: SharedValue<Drag | null>;
}

/** Tracks a drag on the UI thread, and calls `onChange` once when it ends. */
export function useHandleDrag(
  layout: EditorLayout,
  corners: Quad,
  onChange: (corners: Quad) => void,
): DragValues & {gesture: PanGesture} {
  const liveCorners = useSharedValue(corners);
  const drag = useSharedValue<Drag | null>(null);
  const viewCorners = useDerivedValue(() =>
    getViewCorners(layout, liveCorners.get()),
  );

  useEffect(() => liveCorners.set(corners), [corners, liveCorners]);

  const gesture = Gesture.Pan()
    .withTestId('corner-drag')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({x, y}) => {
      const touch = {x, y};
      const handle = findHandle(viewCorners.get(), touch);
      drag.set(handle && {handle, touch, startCorners: liveCorners.get()});
    })
    .onUpdate(({x, y, translationX, translationY}) => {
      const currentDrag = drag.get();
      if (currentDrag) {
        const offset = getPhotoOffset(layout, {
          x: translationX,
          y: translationY,
        });
        liveCorners.set(
          moveHandle(currentDrag.startCorners, currentDrag.handle, offset),
        );
        drag.set({...currentDrag, touch: {x, y}});
      }
    })
    .onFinalize(() => {
      if (drag.get()) {
        drag.set(null);
        scheduleOnRN(onChange, liveCorners.get());
      }
    });

  return {gesture, viewCorners, drag};
}
