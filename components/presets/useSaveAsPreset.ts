import type {WorkFields} from '../../catalog/types';
import {useNavigation} from '../../navigation/useNavigation';
import {useStudioGate} from '../studio/useStudioGate';

/** Returns a function that opens a new preset with those fields of a work that others tend to share. */
export function useSaveAsPreset(): (work: WorkFields) => Promise<void> {
  const {openScreen} = useNavigation();
  const runWithStudio = useStudioGate();
  return ({
    artist,
    year,
    medium,
    height,
    width,
    depth,
    unit,
    tags,
    price,
    currency,
    location,
  }) => {
    const fields = {
      artist,
      year,
      medium,
      height,
      width,
      depth,
      unit,
      tags,
      price,
      currency,
      location,
    };
    return runWithStudio(() =>
      openScreen('PresetForm', {preset: {name: medium, fields}}),
    );
  };
}
