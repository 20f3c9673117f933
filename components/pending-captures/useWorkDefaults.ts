import type {PresetFields} from '../../catalog/types';
import {useStoreSelector} from '../../store/hooks';
import {selectAllSettings} from '../../store/settings';

/** Returns the fields that a new work takes from Settings. */
export function useWorkDefaults(): PresetFields {
  const {defaultArtist, defaultUnit} = useStoreSelector(selectAllSettings);
  return {artist: defaultArtist, unit: defaultUnit};
}
