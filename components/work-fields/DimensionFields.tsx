import {useRef, type ReactElement, type Ref} from 'react';
import {useIntl} from 'react-intl';
import {Platform, StyleSheet, View, type TextInput} from 'react-native';
import {LENGTH_NAMES} from '../../catalog/works/dimensionChanges';
import {spacing} from '../../helpers/theme';
import {FieldRow, getColumnStyle} from '../forms/FieldRow';
import {TextField, type TextFieldProps} from '../forms/TextField';
import {fieldMessages} from './messages';
import {UnitField} from './UnitField';

interface DimensionFieldsProps {
  heightInputRef?: Ref<TextInput>;
  /** Handles the return key of the width field. */
  onSubmitWidth?: () => void;
}

interface LengthFieldProps extends Omit<TextFieldProps, 'label'> {
  name: (typeof LENGTH_NAMES)[number];
}

/**
 * A decimal pad has no space or slash for "11 3/4". Android has no keyboard of numbers and
 * punctuation, but its visible-password keyboard adds a row of digits to the letters.
 */
const LENGTH_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

const MIN_PAIR_WIDTH_PT = 152;

export function DimensionFields({
  heightInputRef,
  onSubmitWidth,
}: DimensionFieldsProps): ReactElement {
  const widthInputRef = useRef<TextInput>(null);
  const pairStyle = [styles.pair, getColumnStyle(MIN_PAIR_WIDTH_PT)];
  return (
    <FieldRow names={LENGTH_NAMES}>
      <View style={pairStyle}>
        <LengthField
          name="height"
          ref={heightInputRef}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => widthInputRef.current?.focus()}
        />
        <LengthField
          name="width"
          ref={widthInputRef}
          onSubmitEditing={onSubmitWidth}
        />
      </View>
      <View style={pairStyle}>
        <LengthField name="depth" />
        <UnitField style={styles.column} />
      </View>
    </FieldRow>
  );
}

export function LengthField(fieldProps: LengthFieldProps): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <TextField
      label={formatMessage(fieldMessages[fieldProps.name])}
      hidesErrorText
      keyboardType={LENGTH_KEYBOARD_TYPE}
      autoComplete="off"
      autoCorrect={false}
      style={styles.column}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: spacing.sm},
  column: {flex: 1},
});
