import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TipKind, TipTimes} from '../guidance/tips';
import type {WhiteBalance} from '../imaging/types';
import type {WhiteBalanceGains} from '../services/Camera';

interface SessionWhiteBalance {
  correction: WhiteBalance;
  /** The camera's lock under which `correction` was sampled. Null if the camera cannot restore it. */
  gains: WhiteBalanceGains | null;
}

interface CaptureSession {
  whiteBalance: SessionWhiteBalance | null;
  tipDismissals: TipTimes;
}

const initialState: CaptureSession = {whiteBalance: null, tipDismissals: {}};

/** What outlasts the Capture screen, but not the next launch. */
export const captureSessionSlice = createSlice({
  name: 'captureSession',
  initialState,
  reducers: {
    setSessionWhiteBalance(
      state,
      action: PayloadAction<SessionWhiteBalance | null>,
    ) {
      state.whiteBalance = action.payload;
    },
    dismissTip(
      state,
      {payload}: PayloadAction<{kind: TipKind; timeMs: number}>,
    ) {
      state.tipDismissals[payload.kind] = payload.timeMs;
    },
  },
  selectors: {
    selectSessionWhiteBalance: state => state.whiteBalance,
    selectTipDismissals: state => state.tipDismissals,
  },
});

export const {dismissTip, setSessionWhiteBalance} = captureSessionSlice.actions;
export const {selectSessionWhiteBalance, selectTipDismissals} =
  captureSessionSlice.selectors;
