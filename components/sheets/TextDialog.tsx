import {Formik, type FormikHelpers} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import {spacing} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {describeError} from '../../i18n/describeError';
import {Button} from '../Button';
import {TextField} from '../forms/TextField';
import {SheetTitle, type SheetTitleProps} from './SheetTitle';

export interface TextRequest<Result> extends SheetTitleProps {
  label: string;
  initialText?: string;
  submitLabel?: string;
  autoCapitalize?: TextInputProps['autoCapitalize'];
  /** If this throws, the dialog stays open and shows the error under the field. */
  onSubmit: (text: string) => Promise<Result> | Result;
}

interface TextDialogProps<Result> extends TextRequest<Result> {
  onClose: (result?: Result) => void;
}

interface TextForm {
  text: string;
}

export function TextDialog<Result>({
  title,
  description,
  label,
  initialText = '',
  submitLabel,
  autoCapitalize,
  onSubmit,
  onClose,
}: TextDialogProps<Result>): ReactElement {
  const intl = useIntl();

  async function submitText(
    {text}: TextForm,
    {setFieldError}: FormikHelpers<TextForm>,
  ): Promise<void> {
    try {
      onClose(await onSubmit(text));
    } catch (error) {
      setFieldError('text', describeError(intl, error));
    }
  }

  return (
    <Formik
      initialValues={{text: initialText}}
      validateOnBlur={false}
      onSubmit={submitText}>
      {({submitForm, isSubmitting}) => (
        <>
          <SheetTitle title={title} description={description} />
          <TextField
            name="text"
            label={label}
            autoFocus
            autoCapitalize={autoCapitalize}
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
          <View style={styles.buttons}>
            <Button
              label={intl.formatMessage(commonMessages.cancel)}
              variant="secondary"
              onPress={onClose}
              style={styles.button}
            />
            <Button
              label={submitLabel ?? intl.formatMessage(commonMessages.save)}
              isBusy={isSubmitting}
              onPress={submitForm}
              style={styles.button}
            />
          </View>
        </>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});
