import {Paywall} from '../../views/paywall/Paywall';
import {PresetForm} from '../../views/preset-form/PresetForm';
import {Presets} from '../../views/presets/Presets';
import type {ScreenRegistry} from '../routes';

export const billingScreens: Partial<ScreenRegistry> = {
  Presets: {Component: Presets, presentation: 'push'},
  PresetForm: {Component: PresetForm, presentation: 'modal'},
  Paywall: {Component: Paywall, presentation: 'modal'},
};
