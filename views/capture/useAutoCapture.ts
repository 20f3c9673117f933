import {useEffect} from 'react';
import {restartCountdown} from '../../guidance/guidanceState';
import {useGuidanceListener, useGuidanceStore} from './useGuidance';

export function useAutoCapture(isArmed: boolean, takePhoto: () => void): void {
  const store = useGuidanceStore();

  // The user always sees the whole countdown, also if the work was steady before.
  useEffect(() => store.updateState(restartCountdown), [isArmed, store]);

  useGuidanceListener(({autoCaptureProgress}) => {
    if (isArmed && autoCaptureProgress === 1) {
      takePhoto();
    }
  });
}
