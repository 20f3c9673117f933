import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useTheme';
import {BareTextInput, type BareTextInputProps} from './BareTextInput';
import {FieldFrame} from './FieldFrame';

export interface TextFieldProps extends Omit<BareTextInputProps, 'style'> {
  name: string;
  label: string;
  hint?: string;
  /** For a narrow field, whose row shows the error text at full width instead. */
  hidesErrorText?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  name,
  label,
  hint,
  hidesErrorText,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useThemedStyles();
  const [{value}, {touched, error}, {setValue, setTouched}] =
    useField<string>(name);
  const [isFocused, setIsFocused] = useState(false);
  const visibleError = touched ? error : undefined;
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={hidesErrorText ? undefined : visibleError}
      style={style}>
      <BareTextInput
        aria-label={label}
        accessibilityHint={visibleError ?? hint}
        value={value}
        onChangeText={text => setValue(text)}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          setTouched(true);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          visibleError !== undefined && styles.invalidInput,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  input: {
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  multilineInput: {
    minHeight: 112,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  focusedInput: {borderColor: colors.text},
  invalidInput: {borderColor: colors.danger},
}));
