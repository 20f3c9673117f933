import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'info';
  action?: {label: string; onPress: () => void};
}

const initialState: {current: Toast | null} = {current: null};

/** The toast is in the store so that it outlasts the screen that raised it. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    setToast: (_state, action: PayloadAction<Toast | null>) => ({
      current: action.payload,
    }),
  },
  selectors: {selectToast: state => state.current},
});

export const {setToast} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
