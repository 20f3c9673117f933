import {Formik, type FormikProps} from 'formik';
import {useRef, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FormHeader} from '../../components/forms/FormHeader';
import {FormScreen} from '../../components/forms/FormScreen';
import {ListGroup} from '../../components/lists/ListGroup';
import {ListRow} from '../../components/lists/ListRow';
import {useToasts} from '../../components/toasts/useToasts';
import {CaptionFields} from '../../components/work-fields/CaptionFields';
import {CollectionsField} from '../../components/work-fields/CollectionsField';
import {messages as workFieldsMessages} from '../../components/work-fields/messages';
import {NotesField} from '../../components/work-fields/NotesField';
import {OptionalFields} from '../../components/work-fields/OptionalFields';
import {StatusField} from '../../components/work-fields/StatusField';
import {TagsField} from '../../components/work-fields/TagsField';
import {useSaveWorks} from '../../components/work-fields/useSaveWorks';
import {useWorkFormSchema} from '../../components/work-fields/useWorkFormSchema';
import {
  getFilledFields,
  getPartialFormValues,
  type WorkFormValues,
} from '../../components/work-fields/workFormValues';
import type {RouteParams} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useStoreSelector} from '../../store/hooks';
import {selectAllSettings} from '../../store/settings';
import {InventoryRange} from './InventoryRange';
import {messages} from './messages';
import {WorksSummary} from './WorksSummary';

/** One form for several works. It sets only the fields that the user fills in. */
export function SharedFields({
  workIds,
  isNew,
}: RouteParams['SharedFields']): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen, replaceScreen} = useNavigation();
  const {showToast, showError} = useToasts();
  const {defaultArtist, defaultUnit, lastCurrency} =
    useStoreSelector(selectAllSettings);
  const {validateValues, parseValues} = useWorkFormSchema();
  const saveWorks = useSaveWorks();
  const formikRef = useRef<FormikProps<WorkFormValues>>(null);
  const opensCaptionForm = useRef(false);

  async function saveForm(values: WorkFormValues): Promise<void> {
    const {tags, ...fields} = getFilledFields(values, parseValues(values));
    try {
      const isSaved = await saveWorks({
        workIds,
        fields,
        addedTags: tags,
        addedCollectionIds: values.collectionIds,
        assignsInventoryNumbers: isNew,
      });
      if (isSaved && opensCaptionForm.current) {
        await replaceScreen('CaptionForm', {workIds});
      } else if (isSaved) {
        showToast({
          tone: 'success',
          message: formatMessage(messages.saved, {count: workIds.length}),
        });
        await closeScreen();
      }
    } catch (error) {
      showError(error, formatMessage(workFieldsMessages.saveFailed));
    }
  }

  async function saveAndOpenCaptionForm(): Promise<void> {
    if (formikRef.current && !formikRef.current.isSubmitting) {
      opensCaptionForm.current = true;
      await formikRef.current.submitForm();
      opensCaptionForm.current = false;
    }
  }

  return (
    <Formik
      innerRef={formikRef}
      initialValues={getPartialFormValues({
        artist: isNew ? defaultArtist : '',
        unit: defaultUnit,
        currency: lastCurrency,
      })}
      validate={validateValues}
      onSubmit={saveForm}>
      <FormScreen header={<FormHeader title={formatMessage(messages.title)} />}>
        <WorksSummary workIds={workIds} isNew={isNew} />
        <CaptionFields />
        <ListGroup>
          <ListRow
            icon="edit"
            title={formatMessage(messages.captionEach)}
            description={formatMessage(messages.captionEachDescription)}
            onPress={saveAndOpenCaptionForm}
          />
        </ListGroup>
        {isNew && <InventoryRange count={workIds.length} />}
        <StatusField isOptional />
        <TagsField />
        <CollectionsField />
        <NotesField />
        <OptionalFields />
      </FormScreen>
    </Formik>
  );
}
