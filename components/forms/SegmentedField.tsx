import {useField} from 'formik';
import type {ReactElement} from 'react';
import {SegmentedControl, type Option} from '../SegmentedControl';
import {FieldFrame} from './FieldFrame';

interface SegmentedFieldProps<Value> {
  name: string;
  label: string;
  options: Option<Value>[];
}

export function SegmentedField<Value>({
  name,
  label,
  options,
}: SegmentedFieldProps<Value>): ReactElement {
  const [{value}, , {setValue}] = useField<Value>(name);
  return (
    <FieldFrame label={label}>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </FieldFrame>
  );
}
