import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {TextRow} from '../../components/forms/TextRow';
import type {RecoveryCode} from '../../sync/recoveryCode';
import {messages} from './messages';

const URL_PATTERN = /https?:\/\/[^\s)]+/;

/** Also accepts the whole note that "Save a copy" shares, and fills in the server that it names. */
export function RecoveryKeyField(): ReactElement {
  const {formatMessage} = useIntl();
  const {values, setValues, submitForm} = useFormikContext<RecoveryCode>();
  return (
    <TextRow
      name="recoveryKey"
      label={formatMessage(messages.recoveryKey)}
      hint={formatMessage(messages.keyHint)}
      placeholder={formatMessage(messages.keyPlaceholder)}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      multiline
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      onChangeText={text =>
        setValues({
          recoveryKey: text,
          serverUrl: URL_PATTERN.exec(text)?.[0] ?? values.serverUrl,
        })
      }
      onSubmitEditing={submitForm}
    />
  );
}
