import {useField} from 'formik';
import type {ReactElement} from 'react';
import {ToggleRow} from '../lists/ToggleRow';

interface ToggleFieldProps {
  name: string;
  label: string;
  description?: string;
}

/** A row for a `ListGroup`. */
export function ToggleField({
  name,
  label,
  description,
}: ToggleFieldProps): ReactElement {
  const [{value}, , {setValue}] = useField<boolean>(name);
  return (
    <ToggleRow
      title={label}
      description={description}
      isOn={value}
      onChange={setValue}
    />
  );
}
