import {createElement, type ComponentType, type ReactElement} from 'react';
import {DARK_THEME, type ColorTheme} from '../helpers/theme';
import type {
  Navigator,
  ScreenAppearance,
  ScreenRequest,
} from '../services/Navigator';
import type {Presentation, Route, RouteName, ScreenRegistry} from './routes';

/** Translates routes into commands for the navigator. */
export interface Router {
  getPresentation(name: RouteName): Presentation;
  getSectionName(): RouteName;
  getScreenTheme(name: RouteName, appTheme: ColorTheme): ColorTheme;
  renderRoute(route: Route): ReactElement;
  showRoot(name: RouteName): Promise<void>;
  /** Opens a section, a pushed screen or a modal from the screen `openerId`. */
  openRoute(openerId: string, route: Route): Promise<void>;
  closeRoute(componentId: string, route: Route): Promise<void>;
  replaceRoute(
    componentId: string,
    route: Route,
    nextRoute: Route,
  ): Promise<void>;
}

export function getScreenAppearance(theme: ColorTheme): ScreenAppearance {
  return {
    backgroundColor: theme.colors.background,
    isDark: theme.name === 'dark',
  };
}

export function createRouter(
  navigator: Navigator,
  registry: ScreenRegistry,
  getAppTheme: () => ColorTheme,
): Router {
  let sectionName: RouteName = 'Library';

  function createRequest(route: Route): ScreenRequest {
    const theme = router.getScreenTheme(route.name, getAppTheme());
    return {
      name: route.name,
      props: {route},
      appearance: getScreenAppearance(theme),
    };
  }

  const router: Router = {
    getPresentation: name => registry[name].presentation,

    getSectionName: () => sectionName,

    getScreenTheme: (name, appTheme) =>
      registry[name].isAlwaysDark ? DARK_THEME : appTheme,

    // `RouteArguments` has already matched the parameters to the route's name.
    renderRoute: ({name, params}) =>
      createElement(registry[name].Component as ComponentType<object>, params),

    showRoot(name) {
      if (router.getPresentation(name) === 'root') {
        return navigator.showSingleRoot(createRequest({name}));
      }
      sectionName = name;
      return navigator.showMenuRoot(
        createRequest({name}),
        createRequest({name: 'SideMenu'}),
      );
    },

    openRoute(openerId, route) {
      switch (router.getPresentation(route.name)) {
        case 'section':
          sectionName = route.name;
          return navigator.showSection(createRequest(route));
        case 'push':
          return navigator.pushScreen(
            openerId,
            createRequest({...route, openerId}),
          );
        default:
          return navigator.showModal(createRequest({...route, openerId}));
      }
    },

    closeRoute: (componentId, {name}) =>
      router.getPresentation(name) === 'modal'
        ? navigator.dismissModal(componentId)
        : navigator.popScreen(componentId),

    async replaceRoute(componentId, route, nextRoute) {
      const {openerId} = route;
      if (openerId === undefined) {
        throw new Error(
          `Route ${route.name} has no opener, so it cannot be replaced`,
        );
      }
      if (router.getPresentation(route.name) !== 'modal') {
        await navigator.popScreen(componentId);
        await router.openRoute(openerId, nextRoute);
      } else if (router.getPresentation(nextRoute.name) === 'modal') {
        await navigator.replaceModal(
          componentId,
          createRequest({...nextRoute, openerId}),
        );
      } else {
        // The next screen opens underneath, so the modal slides away to reveal it.
        await Promise.all([
          router.openRoute(openerId, nextRoute),
          navigator.dismissModal(componentId),
        ]);
      }
    },
  };
  return router;
}
