import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SheetHost} from '../components/sheets/SheetHost';
import {ScreenFailure} from '../components/states/ScreenFailure';
import {ToastHost} from '../components/toasts/ToastHost';
import {resolveTheme} from '../helpers/theme';
import {ThemeContext} from '../helpers/useActiveTheme';
import {useServices} from '../helpers/useServices';
import {useStoreSelector} from '../store/hooks';
import {selectAppearance} from '../store/settings';
import {getScreenAppearance} from './createRouter';
import {ScreenContext, type ScreenIdentity} from './ScreenContext';
import {useBackButton} from './useBackButton';
import {VisibilityContext} from './useIsScreenVisible';
import {useNavigation} from './useNavigation';

/** Renders a route with the state that each screen has for itself. */
export function ScreenProviders({
  componentId,
  route,
  router,
}: ScreenIdentity): ReactElement {
  const {navigator} = useServices();
  const appTheme = resolveTheme(
    useStoreSelector(selectAppearance),
    useColorScheme(),
  );
  const theme = router.getScreenTheme(route.name, appTheme);
  const presentation = router.getPresentation(route.name);
  // The menu is the only screen that mounts before it is shown.
  const [isVisible, setIsVisible] = useState(presentation !== 'menu');
  const identity = useMemo(
    () => ({componentId, route, router}),
    [componentId, route, router],
  );
  const content = useMemo(() => router.renderRoute(route), [route, router]);

  useEffect(
    () => navigator.subscribeToVisibility(componentId, setIsVisible),
    [componentId, navigator],
  );
  useEffect(
    () => navigator.setAppearance(componentId, getScreenAppearance(theme)),
    [componentId, navigator, theme],
  );

  return (
    <GestureHandlerRootView>
      <ScreenContext value={identity}>
        <VisibilityContext value={isVisible}>
          <ThemeContext value={theme}>
            <ToastHost>
              <SheetHost>
                <ErrorBoundary FallbackComponent={ScreenFailure}>
                  {content}
                </ErrorBoundary>
                {presentation === 'section' && route.name !== 'Library' && (
                  <BackToLibrary />
                )}
              </SheetHost>
            </ToastHost>
          </ThemeContext>
        </VisibilityContext>
      </ScreenContext>
    </GestureHandlerRootView>
  );
}

/** Android's back button returns from another section to the Library instead of leaving the app. */
function BackToLibrary(): null {
  const {openScreen} = useNavigation();
  useBackButton(() => openScreen('Library'));
  return null;
}
