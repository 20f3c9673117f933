import {mkdir, readdir, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {createSampleCatalog, type SampleCatalog} from './createSampleCatalog';

/** Maps a path in the output directory to the catalog's file that is copied there. */
export type SampleFiles = Record<string, string>;

/** What each module in `outputs/` exports. */
interface SampleModule {
  createSampleFiles(sampleCatalog: SampleCatalog): Promise<SampleFiles>;
}

const MODULE_DIRECTORY = join(__dirname, 'outputs');

async function writeSamples(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, {recursive: true});
  const sampleCatalog = await createSampleCatalog();
  for (const moduleName of await readdir(MODULE_DIRECTORY)) {
    const {createSampleFiles}: SampleModule = require(
      join(MODULE_DIRECTORY, moduleName),
    );
    const sampleFiles = await createSampleFiles(sampleCatalog);
    for (const [relativePath, storedPath] of Object.entries(sampleFiles)) {
      const outputPath = join(outputDirectory, relativePath);
      await mkdir(dirname(outputPath), {recursive: true});
      await writeFile(
        outputPath,
        await sampleCatalog.catalog.files.readBytes(storedPath),
      );
      console.log(outputPath);
    }
  }
}

if (process.argv.length === 3) {
  writeSamples(process.argv[2]);
} else {
  console.error('Usage: npm run samples -- <outputDirectory>');
  process.exitCode = 2;
}
