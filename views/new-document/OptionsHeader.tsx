import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigation} from '../../navigation/useNavigation';
import type {DocumentFormValues} from './formValues';

const TEXT_FIELD_NAMES = [
  'title',
  'artistName',
  'contact',
  'statement',
] as const;

/** Closes the form, after asking if that would lose typed text or a page order. */
export function OptionsHeader({
  hasReordered,
}: {
  hasReordered: boolean;
}): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {values, initialValues} = useFormikContext<DocumentFormValues>();
  const hasTypedText = TEXT_FIELD_NAMES.some(
    name => values[name] !== initialValues[name],
  );
  const requestLeave = useDiscardGuard(
    hasTypedText || hasReordered,
    closeScreen,
  );
  return (
    <Header
      leading={
        <IconButton
          icon="close"
          edge="start"
          accessibilityLabel={formatMessage(commonMessages.close)}
          onPress={requestLeave}
        />
      }
    />
  );
}
