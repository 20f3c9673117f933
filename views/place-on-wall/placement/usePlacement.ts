import {useCallback, useEffect, useRef, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useServices} from '../../../helpers/useServices';
import type {Placement} from '../../../wall/placement';

export interface PlacementState {
  placement: Placement;
  /** The same value for gestures and drawing on the UI thread. */
  sharedPlacement: SharedValue<Placement>;
  /** Can be called on either thread. */
  setPlacement: (placement: Placement) => void;
}

export function usePlacement(initialPlacement: Placement): PlacementState {
  const {haptics} = useServices();
  const [placement, setRenderedPlacement] = useState(initialPlacement);
  const sharedPlacement = useSharedValue(initialPlacement);

  const setPlacement = useCallback(
    (nextPlacement: Placement) => {
      'worklet';
      sharedPlacement.set(nextPlacement);
      scheduleOnRN(setRenderedPlacement, nextPlacement);
    },
    [sharedPlacement],
  );

  const isTrueSize = placement.scale === 1;
  const wasTrueSize = useRef(isTrueSize);
  useEffect(() => {
    if (isTrueSize && !wasTrueSize.current) {
      haptics.playEffect('selection');
    }
    wasTrueSize.current = isTrueSize;
  }, [haptics, isTrueSize]);

  return {placement, sharedPlacement, setPlacement};
}
