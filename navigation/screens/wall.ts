import type {ScreenRegistry} from '../routes';

export const wallScreens: Partial<ScreenRegistry> = {};
