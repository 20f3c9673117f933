import type {ScreenRegistry} from '../routes';

export const documentsScreens: Partial<ScreenRegistry> = {};
