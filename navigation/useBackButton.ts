import {createContext, useContext, useEffect, useEffectEvent} from 'react';
import {useServices} from '../helpers/useServices';
import {useIsScreenVisible} from './useIsScreenVisible';

/** True for a screen's content while a sheet above it takes the back button. */
export const BehindSheetContext = createContext(false);

/** Replaces the action of Android's back button while this screen is in front. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const {navigator} = useServices();
  const isScreenVisible = useIsScreenVisible();
  const isBehindSheet = useContext(BehindSheetContext);
  const handlePress = useEffectEvent(onPress);
  const isListening = isEnabled && isScreenVisible && !isBehindSheet;

  useEffect(() => {
    if (isListening) {
      return navigator.subscribeToBackButton(() => handlePress());
    }
  }, [isListening, navigator]);
}
