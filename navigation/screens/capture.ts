import {Capture} from '../../views/capture/Capture';
import type {ScreenRegistry} from '../routes';

export const captureScreens: Partial<ScreenRegistry> = {
  Capture: {Component: Capture, presentation: 'modal', isAlwaysDark: true},
};
