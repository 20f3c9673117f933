import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {ApplyPresetChip} from '../presets/ApplyPresetChip';
import {applyPreset, type WorkFormValues} from './workFormValues';

/** Fills the enclosing form from a preset that the user chooses. */
export function PresetField(): ReactElement {
  const {setValues} = useFormikContext<WorkFormValues>();
  return (
    <ApplyPresetChip
      onApply={preset => setValues(values => applyPreset(values, preset))}
    />
  );
}
