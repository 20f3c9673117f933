import type {WorkFields} from '../../catalog/types';
import {useNavigation} from '../../navigation/useNavigation';
import {useStudioGate} from '../studio/useStudioGate';

const SHARED_FIELD_NAMES: (keyof WorkFields)[] = [
  'artist',
  'year',
  'medium',
  'height',
  'width',
  'depth',
  'unit',
  'tags',
  'price',
  'currency',
  'location',
];

/** Returns a function that opens a new preset with those fields of a work that others tend to share. */
export function useSaveAsPreset(): (work: WorkFields) => Promise<void> {
  const {openScreen} = useNavigation();
  const runWithStudio = useStudioGate();
  return work => {
    const fields = Object.fromEntries(
      SHARED_FIELD_NAMES.map(name => [name, work[name]]),
    );
    return runWithStudio(() =>
      openScreen('PresetForm', {preset: {name: work.medium, fields}}),
    );
  };
}
