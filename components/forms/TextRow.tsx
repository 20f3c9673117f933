import type {ReactElement} from 'react';
import {FieldRow} from './FieldRow';
import {TextField, type TextFieldProps} from './TextField';

/** A text field that is alone in its row of a `FormScreen`. */
export function TextRow(fieldProps: TextFieldProps): ReactElement {
  return (
    <FieldRow names={[fieldProps.name]}>
      <TextField hidesErrorText {...fieldProps} />
    </FieldRow>
  );
}
