import {countWorks} from '../../catalog/library/listWorks';
import type {Services} from '../../services/Services';
import {createAppContext} from '../../store/createAppContext';
import {addSampleLibrary, SAMPLE_ARTIST} from '../sampleLibrary';
import {writeSettings} from '../writeSettings';

/** Adds the sample works, unless an earlier visit did. */
export async function loadSampleLibrary(services: Services): Promise<void> {
  const {catalog} = await createAppContext(services);
  if ((await countWorks(catalog, {search: SAMPLE_ARTIST})) === 0) {
    await addSampleLibrary(catalog, async fileName => `/${fileName}`);
    await writeSettings(services.settingsStorage, {
      onboarded: true,
      defaultArtist: SAMPLE_ARTIST,
    });
  }
}
