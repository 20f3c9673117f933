import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {nameSchema} from '../../catalog/nameSchemas';
import {getFieldErrors} from '../../catalog/validation';
import {FormHeader} from '../../components/forms/FormHeader';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextRow} from '../../components/forms/TextRow';
import {Divider} from '../../components/lists/Divider';
import {useDialogs} from '../../components/sheets/useDialogs';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {useToasts} from '../../components/toasts/useToasts';
import {CaptionFields} from '../../components/work-fields/CaptionFields';
import {fieldMessages} from '../../components/work-fields/messages';
import {NotesField} from '../../components/work-fields/NotesField';
import {OptionalFields} from '../../components/work-fields/OptionalFields';
import {StatusField} from '../../components/work-fields/StatusField';
import {TagsField} from '../../components/work-fields/TagsField';
import {useWorkFormSchema} from '../../components/work-fields/useWorkFormSchema';
import {
  getFilledFields,
  getPartialFormValues,
  type WorkFormValues,
} from '../../components/work-fields/workFormValues';
import {commonMessages} from '../../i18n/commonMessages';
import {describeFieldError} from '../../i18n/describeError';
import type {RouteParams} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useStoreSelector} from '../../store/hooks';
import {
  useDeletePresetMutation,
  useSavePresetMutation,
} from '../../store/presets';
import {selectAllSettings} from '../../store/settings';
import {messages} from './messages';

interface PresetFormValues extends WorkFormValues {
  name: string;
}

export function PresetForm({
  preset: {id, name, fields},
  onSave,
}: RouteParams['PresetForm']): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {closeScreen} = useNavigation();
  const {confirmAction} = useDialogs();
  const {showToast, showError} = useToasts();
  const {defaultUnit} = useStoreSelector(selectAllSettings);
  const {validateValues, parseValues} = useWorkFormSchema();
  const [savePreset] = useSavePresetMutation();
  const [deletePreset] = useDeletePresetMutation();

  function validateForm(values: PresetFormValues): Record<string, string> {
    const nameError = getFieldErrors(nameSchema, values).name;
    return {
      ...(nameError && {name: describeFieldError(intl, nameError)}),
      ...validateValues(values),
    };
  }

  async function saveForm(values: PresetFormValues): Promise<void> {
    try {
      const filledFields = getFilledFields(values, parseValues(values));
      await savePreset({id, name: values.name, fields: filledFields}).unwrap();
      onSave?.(filledFields);
      showToast({tone: 'success', message: formatMessage(messages.saved)});
      await closeScreen();
    } catch (error) {
      showError(error);
    }
  }

  async function confirmDeletion(presetId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.deleteTitle, {name}),
      description: formatMessage(messages.deleteDescription),
      confirmLabel: formatMessage(commonMessages.delete),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePreset(presetId).unwrap().then(closeScreen, showError);
    }
  }

  return (
    <Formik
      initialValues={{
        ...getPartialFormValues({unit: defaultUnit, ...fields}),
        name,
      }}
      validate={validateForm}
      onSubmit={saveForm}>
      <FormScreen
        header={
          <FormHeader
            title={formatMessage(id ? messages.editTitle : messages.newTitle)}
          />
        }>
        <TextRow
          name="name"
          label={formatMessage(messages.name)}
          placeholder={formatMessage(messages.nameExample)}
        />
        <Divider />
        <Text variant="caption" color="textSecondary">
          {formatMessage(messages.fieldsHint)}
        </Text>
        <TextRow name="title" label={formatMessage(fieldMessages.title)} />
        <CaptionFields />
        <StatusField isOptional />
        <TagsField />
        <NotesField />
        <OptionalFields />
        {id !== undefined && (
          <TextButton
            label={formatMessage(messages.delete)}
            color="danger"
            onPress={() => confirmDeletion(id)}
          />
        )}
      </FormScreen>
    </Formik>
  );
}
