import {createContext} from 'react';
import {useRequiredContext} from '../helpers/useRequiredContext';
import type {Router} from './createRouter';
import type {Route} from './routes';

export interface ScreenIdentity {
  componentId: string;
  route: Route;
  router: Router;
}

export const ScreenContext = createContext<ScreenIdentity | null>(null);

export function useScreenIdentity(): ScreenIdentity {
  return useRequiredContext(ScreenContext, 'ScreenContext');
}
