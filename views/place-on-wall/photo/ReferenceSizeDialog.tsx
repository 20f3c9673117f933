import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {LENGTH_UNITS, type LengthUnit} from '../../../catalog/types';
import {Button} from '../../../components/Button';
import {getColumnStyle} from '../../../components/forms/FieldRow';
import {SegmentedField} from '../../../components/forms/SegmentedField';
import {SheetTitle} from '../../../components/sheets/SheetTitle';
import {LengthField} from '../../../components/work-fields/DimensionFields';
import {fieldMessages} from '../../../components/work-fields/messages';
import {useWorkFormSchema} from '../../../components/work-fields/useWorkFormSchema';
import {
  getPartialFormValues,
  type WorkFormValues,
} from '../../../components/work-fields/workFormValues';
import {spacing} from '../../../helpers/theme';
import {commonMessages} from '../../../i18n/commonMessages';
import type {ReferenceSize} from '../../../wall/photoReference';
import {messages} from '../messages';

interface ReferenceSizeDialogProps {
  description: MessageDescriptor;
  initialSize: ReferenceSize | null;
  defaultUnit: LengthUnit;
  onClose: (size?: ReferenceSize) => void;
}

const FIELD_NAMES = ['height', 'width'] as const;
const MIN_COLUMN_WIDTH_PT = 96;

/** Reads lengths by the rules of a work's dimensions, except that both are required. */
export function ReferenceSizeDialog({
  description,
  initialSize,
  defaultUnit,
  onClose,
}: ReferenceSizeDialogProps): ReactElement {
  const {formatMessage} = useIntl();
  const {validateValues, parseValues} = useWorkFormSchema();

  function validateSize(values: WorkFormValues): Record<string, string> {
    const errors = validateValues(values);
    for (const name of FIELD_NAMES) {
      if (values[name].trim() === '') {
        errors[name] = formatMessage(messages.lengthRequired);
      }
    }
    return errors;
  }

  function submitSize(values: WorkFormValues): void {
    const {height, width, unit} = parseValues(values);
    if (height !== null && width !== null) {
      onClose({height, width, unit});
    }
  }

  return (
    <Formik
      initialValues={getPartialFormValues({unit: defaultUnit, ...initialSize})}
      validate={validateSize}
      validateOnBlur={false}
      onSubmit={submitSize}>
      {({submitForm}) => (
        <>
          <SheetTitle
            title={formatMessage(messages.sizeTitle)}
            description={formatMessage(description)}
          />
          <View style={styles.row}>
            {FIELD_NAMES.map(name => (
              <LengthField
                key={name}
                name={name}
                hidesErrorText={false}
                style={getColumnStyle(MIN_COLUMN_WIDTH_PT)}
              />
            ))}
          </View>
          <SegmentedField
            name="unit"
            label={formatMessage(fieldMessages.unit)}
            options={LENGTH_UNITS.map(unit => ({value: unit, label: unit}))}
          />
          <View style={styles.row}>
            <Button
              label={formatMessage(commonMessages.cancel)}
              variant="secondary"
              onPress={onClose}
              style={getColumnStyle(MIN_COLUMN_WIDTH_PT)}
            />
            <Button
              label={formatMessage(commonMessages.done)}
              onPress={submitForm}
              style={getColumnStyle(MIN_COLUMN_WIDTH_PT)}
            />
          </View>
        </>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
