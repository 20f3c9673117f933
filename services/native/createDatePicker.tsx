import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import type {
  DatePicker,
  DateRequest,
  InlineDatePickerProps,
} from '../DatePicker';

function IosCalendar({
  colorScheme,
  onChange,
  ...pickerProps
}: InlineDatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...pickerProps}
      mode="date"
      display="inline"
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.calendar}
    />
  );
}

function openAndroidDialog(request: DateRequest): Promise<Date | undefined> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...request,
      mode: 'date',
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(undefined),
      onError: reject,
    }),
  );
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'ios'
    ? {kind: 'inline', View: IosCalendar}
    : {kind: 'dialog', pickDate: openAndroidDialog};
}

const styles = StyleSheet.create({calendar: {alignSelf: 'center'}});
