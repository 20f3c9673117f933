import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LengthUnit} from '../catalog/types';
import type {ExportSettings} from '../exporting/exportImages';
import {
  DEFAULT_SUBMISSION_SETTINGS,
  type SubmissionSettings,
} from '../exporting/submission/submissionSettings';
import type {AppearanceSetting} from '../helpers/theme';
import type {LabelSheetName} from '../studio/documents/labelSheets';
import type {PaperName} from '../studio/documents/paper';

/** The choices that carry over from one document to the next. */
export interface DocumentDefaults {
  paper: PaperName;
  sheetNames: Record<PaperName, LabelSheetName>;
  contact: string;
  statement: string;
}

export interface Settings {
  onboarded: boolean;
  appearance: AppearanceSetting;
  defaultArtist: string;
  defaultUnit: LengthUnit;
  /** The currency of the last price that was saved. A work without a price starts with it. */
  lastCurrency: string;
  tipsEnabled: boolean;
  autoCapture: boolean;
  histogram: boolean;
  grid: boolean;
  exportSettings: ExportSettings;
  submissionSettings: SubmissionSettings;
  syncEnabled: boolean;
  uploadsOnWifiOnly: boolean;
  /** `null` selects the address that the app was built with. */
  syncServerUrl: string | null;
  documentDefaults: Partial<DocumentDefaults>;
}

const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  appearance: 'system',
  defaultArtist: '',
  defaultUnit: 'cm',
  lastCurrency: 'USD',
  tipsEnabled: true,
  autoCapture: false,
  histogram: false,
  grid: false,
  exportSettings: {format: 'png', longEdgePx: null},
  submissionSettings: DEFAULT_SUBMISSION_SETTINGS,
  syncEnabled: false,
  uploadsOnWifiOnly: true,
  syncServerUrl: null,
  documentDefaults: {},
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectAllSettings: state => state,
    selectAppearance: state => state.appearance,
  },
});

export const {updateSettings} = settingsSlice.actions;
export const {selectAllSettings, selectAppearance} = settingsSlice.selectors;
