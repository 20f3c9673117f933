import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import {Button} from '../Button';
import {Header} from '../Header';
import {TextButton} from '../TextButton';
import {useDiscardGuard} from './useDiscardGuard';

interface FormHeaderProps {
  title: string;
  submitLabel?: string;
  /** Runs instead of closing the screen, once the user has agreed to discard any changes. */
  onCancel?: () => void;
}

/** Cancel and Save for the enclosing Formik form. */
export function FormHeader({
  title,
  submitLabel,
  onCancel,
}: FormHeaderProps): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {dirty, isSubmitting, submitForm} = useFormikContext();
  const requestLeave = useDiscardGuard(dirty, onCancel ?? closeScreen);
  return (
    <Header
      leading={
        <TextButton
          label={formatMessage(commonMessages.cancel)}
          color="text"
          onPress={requestLeave}
        />
      }
      title={title}
      trailing={
        <Button
          size="small"
          label={submitLabel ?? formatMessage(commonMessages.save)}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    />
  );
}
