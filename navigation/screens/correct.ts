import type {ScreenRegistry} from '../routes';

export const correctScreens: Partial<ScreenRegistry> = {};
