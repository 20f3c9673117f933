import {exportLibrary} from '../../../studio/archive/exportLibrary';
import {createMemoryArchiver} from '../../services/createMemoryArchiver';
import type {SampleCatalog} from '../createSampleCatalog';
import type {SampleFiles} from '../writeSamples';

export async function createSampleFiles({
  catalog,
}: SampleCatalog): Promise<SampleFiles> {
  return {
    'library.zip': await exportLibrary(
      catalog,
      createMemoryArchiver(catalog.files),
    ),
  };
}
