import type {ComponentType} from 'react';

export interface DateRequest {
  value: Date;
  maximumDate: Date;
}

export interface InlineDatePickerProps extends DateRequest {
  accentColor: string;
  colorScheme: 'light' | 'dark';
  onChange: (date: Date) => void;
}

/**
 * The platform's calendar: a view that the app places (iOS), or a dialog of the system (Android).
 * Only the local year, month and day of a result are meaningful.
 */
export type DatePicker =
  | {kind: 'inline'; View: ComponentType<InlineDatePickerProps>}
  | {
      kind: 'dialog';
      /** Resolves with `undefined` if the user cancels. */
      pickDate(request: DateRequest): Promise<Date | undefined>;
    };
