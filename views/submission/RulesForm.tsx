import {type FormikErrors, FormikProvider, useFormik} from 'formik';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {getFieldErrors} from '../../catalog/validation';
import {
  LONG_EDGE_RANGE_PX,
  SIZE_CAP_RANGE_MB,
  type SubmissionSettings,
  submissionSettingsSchema,
} from '../../exporting/submission/submissionSettings';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectAllSettings, updateSettings} from '../../store/settings';
import {messages} from './messages';

type NumericField = 'longEdgePx' | 'sizeCapMb';
type RuleValues = Omit<SubmissionSettings, NumericField> &
  Record<NumericField, string>;

interface RulesFormProps {
  onSubmit: (settings: SubmissionSettings) => void;
  children: ReactNode;
}

/** Saves each valid edit to the settings at once, so leaving the screen loses no rule. */
export function RulesForm({onSubmit, children}: RulesFormProps): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const {submissionSettings: settings} = useStoreSelector(selectAllSettings);

  function validateValues(values: RuleValues): FormikErrors<RuleValues> {
    const fieldErrors = getFieldErrors(submissionSettingsSchema, values);
    const errorTexts = Object.entries({
      longEdgePx: formatMessage(messages.longEdgeError, LONG_EDGE_RANGE_PX),
      sizeCapMb: formatMessage(messages.sizeCapError, SIZE_CAP_RANGE_MB),
      namePattern: formatMessage(messages.namePatternError),
    });
    return Object.fromEntries(
      errorTexts.filter(([field]) => field in fieldErrors),
    );
  }

  const formik = useFormik<RuleValues>({
    initialValues: {
      ...settings,
      longEdgePx: String(settings.longEdgePx),
      sizeCapMb: String(settings.sizeCapMb),
    },
    validate: validateValues,
    onSubmit: async values => onSubmit(submissionSettingsSchema.cast(values)),
  });

  useEffect(() => {
    if (submissionSettingsSchema.isValidSync(formik.values)) {
      const submissionSettings = submissionSettingsSchema.cast(formik.values);
      dispatch(updateSettings({submissionSettings}));
    }
  }, [dispatch, formik.values]);

  return <FormikProvider value={formik}>{children}</FormikProvider>;
}
