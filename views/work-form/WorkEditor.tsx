import {Formik, type FormikHelpers} from 'formik';
import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {
  DuplicateInventoryNumberError,
  type InventoryNumberClash,
} from '../../catalog/errors';
import {getDefaultTitle} from '../../catalog/works/getDefaultTitle';
import {hasDefaultTitle} from '../../catalog/works/hasDefaultTitle';
import type {WorkDetails} from '../../catalog/works/workDetails';
import {FormHeader} from '../../components/forms/FormHeader';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextRow} from '../../components/forms/TextRow';
import {useToasts} from '../../components/toasts/useToasts';
import {CaptionFields} from '../../components/work-fields/CaptionFields';
import {CollectionsField} from '../../components/work-fields/CollectionsField';
import {
  fieldMessages,
  messages as workFieldsMessages,
} from '../../components/work-fields/messages';
import {NotesField} from '../../components/work-fields/NotesField';
import {OptionalFields} from '../../components/work-fields/OptionalFields';
import {PresetField} from '../../components/work-fields/PresetField';
import {StatusField} from '../../components/work-fields/StatusField';
import {TagsField} from '../../components/work-fields/TagsField';
import {useSaveWorks} from '../../components/work-fields/useSaveWorks';
import {useWorkFormSchema} from '../../components/work-fields/useWorkFormSchema';
import {
  getFormValues,
  type WorkFormValues,
} from '../../components/work-fields/workFormValues';
import {ArtworkImage} from '../../components/works/ArtworkImage';
import {spacing} from '../../helpers/theme';
import {useNavigation} from '../../navigation/useNavigation';
import {useStoreSelector} from '../../store/hooks';
import {selectAllSettings} from '../../store/settings';
import {getWorkEdit} from './getWorkEdit';
import {InventoryNumberField} from './InventoryNumberField';
import {messages} from './messages';

interface WorkEditorProps {
  details: WorkDetails;
  suggestedNumber: string;
  isNew: boolean;
}

const THUMBNAIL_BOUNDS = {width: 112, height: 56};

export function WorkEditor({
  details: {work, currentVersion, collections},
  suggestedNumber,
  isNew,
}: WorkEditorProps): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen, replaceScreen} = useNavigation();
  const {showError} = useToasts();
  const {lastCurrency} = useStoreSelector(selectAllSettings);
  const {validateValues, parseValues} = useWorkFormSchema();
  const saveWorks = useSaveWorks();
  const [clash, setClash] = useState<InventoryNumberClash | null>(null);

  // The default title is a placeholder, so that the user need not erase it.
  const initialContent = {
    fields: {...work, title: hasDefaultTitle(work) ? '' : work.title},
    collectionIds: collections.map(({id}) => id),
  };
  const initialValues: WorkFormValues = {
    ...getFormValues(initialContent.fields),
    inventoryNumber: work.inventoryNumber ?? (isNew ? suggestedNumber : ''),
    currency: work.price === null ? lastCurrency : work.currency,
    collectionIds: initialContent.collectionIds,
  };

  function leaveForm(): Promise<void> {
    return isNew
      ? replaceScreen('WorkDetail', {workId: work.id})
      : closeScreen();
  }

  function describeClash({otherWorkTitle}: InventoryNumberClash): string {
    return formatMessage(messages.duplicateNumber, {otherWorkTitle});
  }

  function validateForm(values: WorkFormValues): Record<string, string> {
    const errors = validateValues(values);
    return clash?.inventoryNumber === values.inventoryNumber.trim()
      ? {...errors, inventoryNumber: describeClash(clash)}
      : errors;
  }

  async function saveForm(
    values: WorkFormValues,
    {setFieldError}: FormikHelpers<WorkFormValues>,
  ): Promise<void> {
    const edit = getWorkEdit(work.id, initialContent, {
      fields: parseValues(values),
      collectionIds: values.collectionIds,
    });
    try {
      if (await saveWorks(edit)) {
        await leaveForm();
      }
    } catch (error) {
      if (error instanceof DuplicateInventoryNumberError) {
        setClash(error.clash);
        setFieldError('inventoryNumber', describeClash(error.clash));
      } else {
        showError(error, formatMessage(workFieldsMessages.saveFailed));
      }
    }
  }

  return (
    <Formik
      initialValues={initialValues}
      validate={validateForm}
      onSubmit={saveForm}>
      <FormScreen
        header={
          <FormHeader
            title={formatMessage(messages.title)}
            onCancel={leaveForm}
          />
        }>
        <View style={styles.topRow}>
          <ArtworkImage image={currentVersion} bounds={THUMBNAIL_BOUNDS} />
          <PresetField />
        </View>
        <TextRow
          name="title"
          label={formatMessage(fieldMessages.title)}
          placeholder={getDefaultTitle(work.createdAt)}
          autoCapitalize="words"
        />
        <CaptionFields />
        <InventoryNumberField suggestedNumber={suggestedNumber} clash={clash} />
        <StatusField />
        <TagsField />
        <CollectionsField />
        <NotesField />
        <OptionalFields />
      </FormScreen>
    </Formik>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
