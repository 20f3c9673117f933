import type {ScreenRegistry} from '../routes';

export const billingScreens: Partial<ScreenRegistry> = {};
