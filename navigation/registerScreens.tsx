import type {ReactElement} from 'react';
import {RawIntlProvider} from 'react-intl';
import {Appearance} from 'react-native';
import {Provider} from 'react-redux';
import {resolveTheme} from '../helpers/theme';
import {ServicesContext} from '../helpers/useServices';
import {appIntl} from '../i18n/intl';
import type {Services} from '../services/Services';
import {selectAppearance} from '../store/settings';
import type {AppStore} from '../store/store';
import {createRouter, type Router} from './createRouter';
import type {Route} from './routes';
import {ScreenProviders} from './ScreenProviders';
import {screenRegistry} from './screenRegistry';

/** Registers every route with the navigator. Each screen is its own React root, so each gets all providers. */
export function registerScreens(services: Services, store: AppStore): Router {
  const router = createRouter(services.navigator, screenRegistry, () =>
    resolveTheme(
      selectAppearance(store.getState()),
      Appearance.getColorScheme(),
    ),
  );

  function ScreenRoot({
    componentId,
    route,
  }: {
    componentId: string;
    route: Route;
  }): ReactElement {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <RawIntlProvider value={appIntl}>
            <ScreenProviders
              componentId={componentId}
              route={route}
              router={router}
            />
          </RawIntlProvider>
        </Provider>
      </ServicesContext>
    );
  }

  for (const name of Object.keys(screenRegistry)) {
    services.navigator.registerScreen(name, ScreenRoot);
  }
  return router;
}
