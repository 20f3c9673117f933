import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/forms/FieldFrame';
import type {DocumentKind} from '../../studio/documents/types';
import {messages} from './messages';

export function SubmitButton({kind}: {kind: DocumentKind}): ReactElement {
  const {formatMessage} = useIntl();
  const {isSubmitting, isValid, submitCount, submitForm} = useFormikContext();
  const isCertificate = kind === 'certificate';
  return (
    <>
      {/* A booklet's fields can be on the tab that is not in view. */}
      {kind === 'booklet' && submitCount > 0 && !isValid && (
        <FieldError message={formatMessage(messages.invalidFields)} />
      )}
      <Button
        label={formatMessage(isCertificate ? messages.issue : messages.create)}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
