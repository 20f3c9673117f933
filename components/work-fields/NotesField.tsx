import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {TextRow} from '../forms/TextRow';
import {fieldMessages, messages} from './messages';

export function NotesField(): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <TextRow
      name="notes"
      label={formatMessage(fieldMessages.notes)}
      hint={formatMessage(messages.notesHint)}
      multiline
    />
  );
}
