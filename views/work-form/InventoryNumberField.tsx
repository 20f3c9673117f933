import {useField} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import type {InventoryNumberClash} from '../../catalog/errors';
import {FieldRow} from '../../components/forms/FieldRow';
import {TextField} from '../../components/forms/TextField';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {fieldMessages} from '../../components/work-fields/messages';
import {TOUCH_TARGET_PT, typography} from '../../helpers/theme';
import {messages} from './messages';

interface InventoryNumberFieldProps {
  suggestedNumber: string;
  /** Why the last Save was refused. */
  clash: InventoryNumberClash | null;
}

/** Offers the next free number while the field is blank or holds a duplicate. */
export function InventoryNumberField({
  suggestedNumber,
  clash,
}: InventoryNumberFieldProps): ReactElement {
  const {formatMessage} = useIntl();
  const [{value}, , {setValue}] = useField<string>('inventoryNumber');
  const freeNumber = clash?.nextInventoryNumber ?? suggestedNumber;
  const needsNumber = ['', clash?.inventoryNumber].includes(value.trim());
  return (
    <FieldRow
      names={['inventoryNumber']}
      action={
        needsNumber && (
          <Touchable onPress={() => setValue(freeNumber)} style={styles.link}>
            <Text variant="label" color="accent">
              {formatMessage(messages.useNumber, {inventoryNumber: freeNumber})}
            </Text>
          </Touchable>
        )
      }>
      <TextField
        name="inventoryNumber"
        label={formatMessage(fieldMessages.inventoryNumber)}
        hidesErrorText
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  // The touch target extends past the line of text without making the line taller.
  link: {
    paddingVertical: (TOUCH_TARGET_PT - typography.label.lineHeight) / 2,
    marginVertical: (typography.label.lineHeight - TOUCH_TARGET_PT) / 2,
  },
});
