import {createElement, useMemo, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {useObservableValue} from '../controls/inputs';
import {previewOptions} from '../previewOptions';
import {
  getVisibleScreen,
  type MountedScreen,
  type PreviewNavigator,
} from './PreviewNavigator';

/** A narrower window shows the app alone. `preview.css` has the same breakpoint. */
const MIN_FRAMED_WINDOW_WIDTH_PX = 720;
const FRAMED_INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

/** Draws the navigator's screens, with a phone's status bar and home indicator when there is room for a frame. */
export function PhoneDisplay({
  navigator,
}: {
  navigator: PreviewNavigator;
}): ReactElement {
  const state = useObservableValue(navigator.state);
  const windowSize = useWindowDimensions();
  const isFramed = windowSize.width >= MIN_FRAMED_WINDOW_WIDTH_PX;
  const width = isFramed ? previewOptions.width : windowSize.width;
  const height = Math.min(
    isFramed ? previewOptions.height : Infinity,
    windowSize.height,
  );
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const visibleScreen = getVisibleScreen(state);

  function renderScreen(
    screen: MountedScreen,
    className: string,
  ): ReactElement {
    const {componentId, name, props, appearance} = screen;
    const isVisible = componentId === visibleScreen?.componentId;
    return (
      <div
        key={componentId}
        className={`screen ${className}`}
        data-screen={name}
        inert={!isVisible}
        aria-hidden={!isVisible}
        style={{background: appearance.backgroundColor}}>
        {createElement(navigator.components.get(name)!, {
          ...props,
          componentId,
        })}
      </div>
    );
  }

  return (
    <div
      id="phone"
      className={state.screens.at(-1)?.appearance.isDark ? 'dark' : 'light'}
      style={{width, height}}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={isFramed ? FRAMED_INSETS : NO_INSETS}>
          {state.screens.map(screen => renderScreen(screen, screen.transition))}
          {state.isMenuVisible && (
            <div
              className="scrim"
              onClick={() => navigator.setMenuVisible(false)}
            />
          )}
          {state.menu && renderScreen(state.menu, 'menu')}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      {isFramed && <div className="system-bars" />}
    </div>
  );
}
