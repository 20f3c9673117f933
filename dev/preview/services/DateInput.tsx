import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {radii, spacing, typography} from '../../../helpers/theme';
import type {InlineDatePickerProps} from '../../../services/DatePicker';

const INPUT_FORMAT = 'yyyy-MM-dd';
const INPUT_STYLE = {
  height: 46,
  paddingInline: spacing.md,
  border: 'none',
  borderRadius: radii.input,
  fontFamily: typography.bodyLarge.fontFamily,
  fontSize: typography.bodyLarge.fontSize,
};

export function DateInput({
  value,
  maximumDate,
  accentColor,
  colorScheme,
  onChange,
}: InlineDatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date"
      required
      defaultValue={format(value, INPUT_FORMAT)}
      max={format(maximumDate, INPUT_FORMAT)}
      onChange={({target}) => {
        if (target.validity.valid) {
          onChange(parseISO(target.value));
        }
      }}
      style={{...INPUT_STYLE, accentColor, colorScheme}}
    />
  );
}
