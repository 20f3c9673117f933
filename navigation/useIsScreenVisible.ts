import {createContext, useContext, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

export const VisibilityContext = createContext(true);

/** A covered screen stays mounted. This is false while it is covered. */
export function useIsScreenVisible(): boolean {
  return useContext(VisibilityContext);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** True while the screen is visible and the app is not in the background. The camera and sensors run only then. */
export function useIsScreenActive(): boolean {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  return useIsScreenVisible() && !isInBackground;
}
