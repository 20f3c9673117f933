import type {PresetDraft} from '../../studio/presets/presets';

export interface BillingRouteParams {
  /** `onEntitled` continues the action that needed Studio, after the Paywall has closed. */
  Paywall: {onEntitled?: () => void};
  Presets: undefined;
  PresetForm: {preset: PresetDraft};
}
