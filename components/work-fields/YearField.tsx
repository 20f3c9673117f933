import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {getColumnStyle} from '../forms/FieldRow';
import {TextField} from '../forms/TextField';
import {fieldMessages} from './messages';

/** A narrow column for a `FieldRow`. */
export function YearField(): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <TextField
      name="year"
      label={formatMessage(fieldMessages.year)}
      hidesErrorText
      inputMode="numeric"
      style={getColumnStyle(82)}
    />
  );
}
