import type {ScreenRegistry} from '../routes';

export const captureScreens: Partial<ScreenRegistry> = {};
