import type {ScreenRegistry} from '../routes';

export const exportingScreens: Partial<ScreenRegistry> = {};
