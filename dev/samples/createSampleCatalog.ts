import {randomUUID} from 'node:crypto';
import {openAsBlob} from 'node:fs';
import {join} from 'node:path';
import {createCatalog, type Catalog} from '../../catalog/Catalog';
import {openDatabase} from '../../catalog/database/openDatabase';
import {systemClock} from '../../services/Clock';
import {saveEntitlement} from '../../studio/entitlement/entitlement';
import {createTestConnection} from '../../test/createTestConnection';
import {addSampleLibrary} from '../sampleLibrary';
import {createNodeImageProcessor} from '../services/createNodeImageProcessor';
import {MemoryFileStorage} from '../services/MemoryFileStorage';

export interface SampleCatalog {
  catalog: Catalog;
  /** In the order of dev/sample-artworks/artworks.json. */
  workIds: string[];
}

/** Builds the sample library in memory. It also loads Skia, so call it before importing a module that uses Skia. */
export async function createSampleCatalog(): Promise<SampleCatalog> {
  const files = new MemoryFileStorage();
  const catalog = createCatalog({
    database: await openDatabase(await createTestConnection()),
    files,
    imageProcessor: await createNodeImageProcessor(files),
    clock: systemClock,
    createId: randomUUID,
  });
  await saveEntitlement(catalog, {
    productId: 'sample',
    expiresAt: null,
    willRenew: true,
  });
  const workIds = await addSampleLibrary(catalog, async fileName =>
    URL.createObjectURL(
      await openAsBlob(join(__dirname, '../sample-artworks', fileName)),
    ),
  );
  return {catalog, workIds};
}
