import type {ScreenRegistry} from '../routes';

export const archiveScreens: Partial<ScreenRegistry> = {};
