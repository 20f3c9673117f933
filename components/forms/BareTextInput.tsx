import type {ReactElement, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {TOUCH_TARGET_PT, typography} from '../../helpers/theme';
import {createThemedStyles, useActiveTheme} from '../../helpers/useActiveTheme';
import {getMaxFontScale} from '../Text';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

const {fontFamily, fontSize} = typography.bodyLarge;

/** A text input in the app's font and colors, without a box or label. */
export function BareTextInput({
  style,
  ...inputProps
}: BareTextInputProps): ReactElement {
  const styles = useThemedStyles();
  const theme = useActiveTheme();
  return (
    <TextInput
      keyboardAppearance={theme.name}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.accent}
      // iOS scrolls a form to a multiline input's cursor only if the input does not scroll itself.
      scrollEnabled={inputProps.multiline ? false : undefined}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useThemedStyles = createThemedStyles(({colors}) => ({
  // No line height: on iOS it moves the text of a single-line input off center.
  input: {
    minWidth: TOUCH_TARGET_PT,
    minHeight: 46,
    padding: 0,
    fontFamily,
    fontSize,
    color: colors.text,
  },
}));
