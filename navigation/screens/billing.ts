import {Paywall} from '../../views/paywall/Paywall';
import type {ScreenRegistry} from '../routes';

export const billingScreens: Partial<ScreenRegistry> = {
  Paywall: {Component: Paywall, presentation: 'modal'},
};
