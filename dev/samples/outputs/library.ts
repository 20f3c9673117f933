import {exportLibrary} from '../../../studio/archive/exportLibrary';
import {saveEntitlement} from '../../../studio/entitlement/entitlement';
import {createMemoryArchiver} from '../../services/createMemoryArchiver';
import type {SampleCatalog} from '../createSampleCatalog';
import type {SampleFiles} from '../writeSamples';

export async function createSampleFiles({
  catalog,
}: SampleCatalog): Promise<SampleFiles> {
  await saveEntitlement(catalog, {
    productId: 'sample',
    expiresAt: null,
    willRenew: true,
  });
  return {
    'library.zip': await exportLibrary(
      catalog,
      createMemoryArchiver(catalog.files),
    ),
  };
}
