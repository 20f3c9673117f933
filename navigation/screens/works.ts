import type {ScreenRegistry} from '../routes';

export const worksScreens: Partial<ScreenRegistry> = {};
