import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createDatePicker} from './createDatePicker';

const REQUEST = {
  value: new Date(2024, 2, 2),
  maximumDate: new Date(2024, 5, 15),
};
const PICKED_DATE = new Date(2024, 1, 20);
const CHANGE_EVENT = {
  nativeEvent: {timestamp: PICKED_DATE.getTime(), utcOffset: 0},
};

function pickAndroidDate(answerDialog) {
  Platform.OS = 'android';
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(answerDialog);
  return createDatePicker().pickDate(REQUEST);
}

it('reports the day that is tapped in the iOS calendar', () => {
  Platform.OS = 'ios';
  const {View} = createDatePicker();
  const onChange = jest.fn();
  render(<View {...REQUEST} colorScheme="dark" onChange={onChange} />);

  fireEvent(screen.root, 'change', CHANGE_EVENT);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

it('resolves with the date of the Android dialog', async () => {
  const result = pickAndroidDate(({onValueChange}) =>
    onValueChange(CHANGE_EVENT, PICKED_DATE),
  );

  await expect(result).resolves.toEqual(PICKED_DATE);
});

it('resolves with undefined when the Android dialog is dismissed', async () => {
  const result = pickAndroidDate(({onDismiss}) => onDismiss());

  await expect(result).resolves.toBeUndefined();
});

it('rejects when the Android dialog cannot open', async () => {
  const error = new Error('No activity');

  const result = pickAndroidDate(({onError}) => onError(error));

  await expect(result).rejects.toBe(error);
});
