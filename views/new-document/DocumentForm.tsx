import {Formik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {getFieldErrors, parseFields} from '../../catalog/validation';
import {useCreateDocument} from '../../components/documents/useCreateDocument';
import {useDocumentDefaults} from '../../components/documents/useDocumentDefaults';
import {describeFieldError} from '../../i18n/describeError';
import {useStoreSelector} from '../../store/hooks';
import {selectAllSettings} from '../../store/settings';
import {DocumentOptions, type DocumentOptionsProps} from './DocumentOptions';
import {
  getCommonArtist,
  getTextSchema,
  limitStartIndex,
  type DocumentFormValues,
} from './formValues';
import {messages} from './messages';

/** Holds the options of a new document, and creates it on submission. */
export function DocumentForm(props: DocumentOptionsProps): ReactElement {
  const {kind, works} = props;
  const intl = useIntl();
  const {defaultArtist} = useStoreSelector(selectAllSettings);
  const [{paper, sheetNames, contact, statement}, updateDefaults] =
    useDocumentDefaults();
  const createDocument = useCreateDocument();
  const sheetName = sheetNames[paper];
  const [initialValues] = useState<DocumentFormValues>({
    includesPrice: false,
    includesNotes: false,
    startIndex: 0,
    copyCount: 1,
    includesCutLines: false,
    title: intl.formatMessage(messages.defaultBookletTitle),
    artistName:
      kind === 'booklet'
        ? getCommonArtist(works, defaultArtist)
        : defaultArtist,
    contact,
    statement,
  });

  function validateValues(values: DocumentFormValues): Record<string, string> {
    const errors = Object.entries(
      getFieldErrors(getTextSchema(kind, works[0].work), values),
    );
    return Object.fromEntries(
      errors.map(([name, error]) => [name, describeFieldError(intl, error)]),
    );
  }

  async function submitValues(values: DocumentFormValues): Promise<void> {
    updateDefaults({contact: values.contact, statement: values.statement});
    const options = {
      ...values,
      ...parseFields(getTextSchema(kind, works[0].work), values),
      paper,
      sheetName,
      startIndex: limitStartIndex(values.startIndex, sheetName),
    };
    await createDocument({
      kind,
      workIds: works.map(({work}) => work.id),
      options,
    });
  }

  return (
    <Formik
      initialValues={initialValues}
      validate={validateValues}
      onSubmit={submitValues}>
      <DocumentOptions {...props} />
    </Formik>
  );
}
