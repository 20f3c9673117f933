import {PlaceOnWall} from '../../views/place-on-wall/PlaceOnWall';
import type {ScreenRegistry} from '../routes';

export const wallScreens: Partial<ScreenRegistry> = {
  PlaceOnWall: {
    Component: PlaceOnWall,
    presentation: 'modal',
    isAlwaysDark: true,
  },
};
