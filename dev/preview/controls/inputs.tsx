import {useSyncExternalStore, type ReactElement, type ReactNode} from 'react';
import type {ObservableValue} from '../../ObservableValue';

export function useObservableValue<Value>(
  observable: ObservableValue<Value>,
): Value {
  return useSyncExternalStore(
    observable.subscribeToChanges,
    observable.getValue,
  );
}

export function ControlGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface ControlProps<Value> {
  label: string;
  observable: ObservableValue<Value>;
}

export function SelectControl<Value extends string>({
  label,
  observable,
  options,
}: ControlProps<Value> & {options: readonly Value[]}): ReactElement {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={useObservableValue(observable)}
        onChange={({target}) =>
          observable.setValue(options[target.selectedIndex])
        }>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function RangeControl({
  label,
  observable,
  ...range
}: ControlProps<number> & {
  min: number;
  max: number;
  step: number;
}): ReactElement {
  return (
    <label>
      {label}
      <input
        type="range"
        {...range}
        value={useObservableValue(observable)}
        onChange={({target}) => observable.setValue(target.valueAsNumber)}
      />
    </label>
  );
}
