import {FormikProvider, useFormik} from 'formik';
import {useRef, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {TextInput} from 'react-native';
import type {LengthUnit} from '../../catalog/types';
import {LENGTH_NAMES} from '../../catalog/works/dimensionChanges';
import {getDefaultTitle} from '../../catalog/works/getDefaultTitle';
import {hasDefaultTitle} from '../../catalog/works/hasDefaultTitle';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {FieldRow, getColumnStyle} from '../../components/forms/FieldRow';
import {FormHeader} from '../../components/forms/FormHeader';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {TextRow} from '../../components/forms/TextRow';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {useToasts} from '../../components/toasts/useToasts';
import {DimensionFields} from '../../components/work-fields/DimensionFields';
import {
  fieldMessages,
  messages as workFieldsMessages,
} from '../../components/work-fields/messages';
import {useSaveWorks} from '../../components/work-fields/useSaveWorks';
import {useWorkFormSchema} from '../../components/work-fields/useWorkFormSchema';
import {
  getFormValues,
  type WorkFormValues,
} from '../../components/work-fields/workFormValues';
import {YearField} from '../../components/work-fields/YearField';
import {commonMessages} from '../../i18n/commonMessages';
import {CaptionImage} from './CaptionImage';
import {captionMessages} from './captionMessages';
import {getWorkEdit} from './getWorkEdit';

interface CaptionEditorProps {
  details: WorkDetails;
  index: number;
  count: number;
  /** The previous work's unit, with which a work without dimensions starts. */
  lastUnit?: LengthUnit;
  /** After the last work, `nextIndex` equals `count`. */
  onSaved: (nextIndex: number, unit: LengthUnit) => Promise<void>;
}

/** The return key leads from the title through height and width to the next work. */
export function CaptionEditor({
  details: {work, currentVersion},
  index,
  count,
  lastUnit = work.unit,
  onSaved,
}: CaptionEditorProps): ReactElement {
  const {formatMessage} = useIntl();
  const {showError} = useToasts();
  const {validateValues, parseValues} = useWorkFormSchema();
  const saveWorks = useSaveWorks();
  const heightInputRef = useRef<TextInput>(null);
  const isGoingBack = useRef(false);
  const [initialFields] = useState({
    ...work,
    title: hasDefaultTitle(work) ? '' : work.title,
  });

  async function saveForm(values: WorkFormValues): Promise<void> {
    const edit = getWorkEdit(
      work.id,
      {fields: initialFields, collectionIds: []},
      {fields: parseValues(values), collectionIds: []},
    );
    try {
      if (await saveWorks(edit)) {
        await onSaved(isGoingBack.current ? index - 1 : index + 1, values.unit);
      }
    } catch (error) {
      showError(error, formatMessage(workFieldsMessages.saveFailed));
    }
  }

  const hasDimensions = LENGTH_NAMES.some(name => initialFields[name] !== null);
  const formik = useFormik({
    initialValues: {
      ...getFormValues(initialFields),
      unit: hasDimensions ? initialFields.unit : lastUnit,
    },
    validate: validateValues,
    onSubmit: saveForm,
  });

  async function saveAndGoBack(): Promise<void> {
    isGoingBack.current = true;
    await formik.submitForm();
    isGoingBack.current = false;
  }

  const hasNextWork = index + 1 < count;
  const header = (
    <FormHeader
      title={formatMessage(captionMessages.position, {
        number: index + 1,
        count,
      })}
      submitLabel={formatMessage(
        hasNextWork ? captionMessages.next : commonMessages.done,
      )}
    />
  );
  return (
    <FormikProvider value={formik}>
      <FormScreen header={header}>
        <CaptionImage version={currentVersion} />
        <TextRow
          name="title"
          label={formatMessage(fieldMessages.title)}
          placeholder={getDefaultTitle(work.createdAt)}
          autoFocus
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => heightInputRef.current?.focus()}
        />
        <DimensionFields
          heightInputRef={heightInputRef}
          onSubmitWidth={formik.submitForm}
        />
        <FieldRow names={['medium', 'year']}>
          <TextField
            name="medium"
            label={formatMessage(fieldMessages.medium)}
            hidesErrorText
            style={getColumnStyle(180, 8)}
          />
          <YearField />
        </FieldRow>
        {hasNextWork && (
          <Text variant="caption" color="textSecondary" align="center">
            {formatMessage(captionMessages.hint)}
          </Text>
        )}
        {index > 0 && (
          <TextButton
            label={formatMessage(captionMessages.previous)}
            isDisabled={formik.isSubmitting}
            onPress={saveAndGoBack}
          />
        )}
      </FormScreen>
    </FormikProvider>
  );
}
