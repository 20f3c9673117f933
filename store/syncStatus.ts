import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {INITIAL_SYNC_STATUS, type SyncStatus} from '../sync/SyncStatus';

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: INITIAL_SYNC_STATUS,
  reducers: {
    setSyncStatus: (_state, action: PayloadAction<SyncStatus>) =>
      action.payload,
  },
  selectors: {selectSyncStatus: state => state},
});

export const {setSyncStatus} = syncStatusSlice.actions;
export const {selectSyncStatus} = syncStatusSlice.selectors;
