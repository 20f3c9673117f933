import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {api} from './api';
import type {AppContext} from './AppContext';
import {captureSessionSlice} from './captureSession';
import {settingsSlice} from './settings';
import {syncStatusSlice} from './syncStatus';
import {toastSlice} from './toast';

const reducers = {
  [api.reducerPath]: api.reducer,
  captureSession: captureSessionSlice.reducer,
  settings: settingsSlice.reducer,
  syncStatus: syncStatusSlice.reducer,
  toast: toastSlice.reducer,
};

export type StoreState = {
  [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]>;
};

export type AppStore = Store<StoreState> & {
  dispatch: ThunkDispatch<StoreState, AppContext, UnknownAction>;
  /** Writes changed settings now. Otherwise a timer writes them. */
  flushSettings: () => Promise<void>;
};

/** Resolves when the saved settings have been loaded. */
export function createAppStore(context: AppContext): Promise<AppStore> {
  const store = configureStore({
    reducer: combineReducers({
      ...reducers,
      // With a timeout, a slow read would reset the settings to their defaults.
      settings: persistReducer(
        {
          key: settingsSlice.name,
          storage: context.services.settingsStorage,
          timeout: 0,
        },
        reducers.settings,
      ),
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Errors keep their class, and long operations take callbacks.
        serializableCheck: false,
        // Immer freezes the state already, and this check walks every cached page.
        immutableCheck: false,
      }).concat(api.middleware),
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({...store, flushSettings: persistor.flush}),
    );
  });
}
