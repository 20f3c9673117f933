import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useToasts} from '../../components/toasts/useToasts';
import {messages} from './messages';

export function ShareButton(): ReactElement {
  const {formatMessage} = useIntl();
  const {isValid, submitForm} = useFormikContext();
  const {showToast} = useToasts();

  function submitRules(): void {
    submitForm();
    // The field's own error may be scrolled out of view.
    if (!isValid) {
      showToast({tone: 'error', message: formatMessage(messages.invalidRules)});
    }
  }

  return (
    <Button
      icon="share"
      label={formatMessage(messages.share)}
      onPress={submitRules}
    />
  );
}
