import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {PaperControl} from '../../components/documents/PaperControl';
import {TextField} from '../../components/forms/TextField';
import {ToggleField} from '../../components/forms/ToggleField';
import {ListGroup} from '../../components/lists/ListGroup';
import {messages} from './messages';

export function BookletFields({workCount}: {workCount: number}): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <>
      <TextField
        name="title"
        label={formatMessage(messages.bookletTitle)}
        autoCapitalize="words"
      />
      <TextField
        name="artistName"
        label={formatMessage(messages.artistName)}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        name="contact"
        label={formatMessage(messages.contact)}
        placeholder={formatMessage(messages.contactHint)}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="statement"
        label={formatMessage(messages.statement)}
        multiline
      />
      <PaperControl />
      <ListGroup title={formatMessage(messages.include)}>
        <ToggleField
          name="includesPrice"
          label={formatMessage(messages.price, {count: workCount})}
        />
      </ListGroup>
    </>
  );
}
