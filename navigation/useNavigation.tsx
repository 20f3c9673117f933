import {createContext, useContext, useMemo} from 'react';
import {Keyboard} from 'react-native';
import {useShowSheet} from '../components/sheets/SheetHost';
import {useServices} from '../helpers/useServices';
import type {Presentation, RouteArguments} from './routes';
import {useScreenIdentity} from './ScreenContext';

/** Each promise resolves when the transition has ended. */
export interface ScreenNavigation {
  presentation: Presentation;
  openScreen: (...route: RouteArguments) => Promise<void>;
  /** Opens a screen in place of this one, so going back skips this one. */
  replaceScreen: (...route: RouteArguments) => Promise<void>;
  closeScreen: () => Promise<void>;
  openMenu: () => void;
}

/** Inside a route that is presented as a sheet, holds the function that closes the sheet. */
const SheetRouteContext = createContext<(() => void) | null>(null);

export function useNavigation(): ScreenNavigation {
  const {componentId, route, router} = useScreenIdentity();
  const {navigator} = useServices();
  const showSheet = useShowSheet();
  const closeSheetRoute = useContext(SheetRouteContext);

  return useMemo(() => {
    let isTransitioning = false;

    /** Ignores a command while the previous one runs, so a double tap opens one screen. */
    async function runTransition(
      runCommand: () => Promise<void>,
    ): Promise<void> {
      if (isTransitioning) {
        return;
      }
      isTransitioning = true;
      Keyboard.dismiss();
      try {
        await runCommand();
      } finally {
        isTransitioning = false;
      }
    }

    async function openScreen(
      ...[name, params]: RouteArguments
    ): Promise<void> {
      if (router.getPresentation(name) !== 'sheet') {
        return runTransition(() =>
          router.openRoute(componentId, {name, params}),
        );
      }
      showSheet(closeSheet => (
        <SheetRouteContext value={closeSheet}>
          {router.renderRoute({name, params})}
        </SheetRouteContext>
      ));
    }

    const openMenu = (): void => navigator.setMenuVisible(true);

    if (closeSheetRoute) {
      return {
        presentation: 'sheet',
        openScreen,
        openMenu,
        closeScreen: async () => closeSheetRoute(),
        replaceScreen: (...nextRoute) => {
          closeSheetRoute();
          return openScreen(...nextRoute);
        },
      };
    }
    return {
      presentation: router.getPresentation(route.name),
      openScreen,
      openMenu,
      closeScreen: () =>
        runTransition(() => router.closeRoute(componentId, route)),
      replaceScreen: (...[name, params]) =>
        runTransition(() =>
          router.replaceRoute(componentId, route, {name, params}),
        ),
    };
  }, [closeSheetRoute, componentId, navigator, route, router, showSheet]);
}
