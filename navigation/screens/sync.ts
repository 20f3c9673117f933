import type {ScreenRegistry} from '../routes';

export const syncScreens: Partial<ScreenRegistry> = {};
