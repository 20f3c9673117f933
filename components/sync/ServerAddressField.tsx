import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {string, type StringSchema} from 'yup';
import {
  isSecureAddress,
  normalizeServerAddress,
} from '../../sync/serverAddress';
import {TextField} from '../forms/TextField';
import {messages} from './messages';

/** Casting a valid address normalizes it. */
export function createServerAddressSchema({
  formatMessage,
}: IntlShape): StringSchema<string> {
  return string()
    .trim()
    .transform((text: string) => normalizeServerAddress(text) ?? text)
    .required(formatMessage(messages.addressRequired))
    .test({
      skipAbsent: true,
      message: ({value}) =>
        formatMessage(
          normalizeServerAddress(value)
            ? messages.addressInsecure
            : messages.addressInvalid,
        ),
      test: isSecureAddress,
    });
}

/** Bound to the form's `serverUrl`. */
export function ServerAddressField({hint}: {hint?: string}): ReactElement {
  const {formatMessage} = useIntl();
  const {submitForm} = useFormikContext();
  return (
    <TextField
      name="serverUrl"
      label={formatMessage(messages.serverAddress)}
      hint={hint}
      autoCapitalize="none"
      autoCorrect={false}
      inputMode="url"
      enterKeyHint="done"
      onSubmitEditing={submitForm}
    />
  );
}
