import {useField, type FieldHelperProps} from 'formik';
import {memo, useState, type ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {radii, spacing} from '../../helpers/theme';
import {createThemedStyles} from '../../helpers/useActiveTheme';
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

interface TextBoxProps extends Omit<TextFieldProps, 'name'> {
  error: string | undefined;
  helpers: FieldHelperProps<string>;
}

export function TextField({name, ...boxProps}: TextFieldProps): ReactElement {
  const [{value}, {touched, error}, helpers] = useField<string>(name);
  return (
    <TextBox
      value={value}
      error={touched ? error : undefined}
      helpers={helpers}
      {...boxProps}
    />
  );
}

// Formik renders every field for each keystroke in any of them, which `memo` stops here.
const TextBox = memo(
  ({
    label,
    hint,
    hidesErrorText,
    error,
    helpers: {setValue, setTouched},
    style,
    onFocus,
    onBlur,
    ...inputProps
  }: TextBoxProps): ReactElement => {
    const styles = useThemedStyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
      <FieldFrame
        label={label}
        hint={hint}
        error={hidesErrorText ? undefined : error}
        style={style}>
        <BareTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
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
            error !== undefined && styles.invalidInput,
          ]}
          {...inputProps}
        />
      </FieldFrame>
    );
  },
);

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
