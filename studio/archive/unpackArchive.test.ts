import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {exportBytes, readContents, restoreBytes} from '../../test/archives';
import {createStudioCatalog} from '../../test/createStudioCatalog';
import {
  addWork,
  createPlainImage,
  createTestCatalog,
} from '../../test/createTestCatalog';
import {InsufficientSpaceError} from './errors';

let source;
let target;
let archiveBytes;

beforeAll(async () => {
  source = await createStudioCatalog();
  // A plain JPEG can equal its corrected image, which would then replace a damaged original.
  await addWork(
    source,
    {title: 'Íris'},
    await createPlainImage().png().toBuffer(),
  );
  archiveBytes = await exportBytes(source);
});

beforeEach(async () => {
  target = await createTestCatalog();
});

function mapEntries(mapEntry) {
  return zipSync(
    Object.fromEntries(
      Object.entries(unzipSync(archiveBytes)).map(([name, bytes]) =>
        mapEntry(name, bytes),
      ),
    ),
  );
}

function replaceInManifest(pattern, replacement) {
  return mapEntries((name, bytes) => [
    name,
    name === 'library.json'
      ? strToU8(strFromU8(bytes).replace(pattern, replacement))
      : bytes,
  ]);
}

it('accepts an archive that was unzipped and zipped again on a Mac', async () => {
  await restoreBytes(
    target,
    mapEntries((name, bytes) => [
      `Recto library/${name.normalize('NFD')}`,
      bytes,
    ]),
  );

  expect(await readContents(target)).toEqual(await readContents(source));
});

it('accepts an archive whose entry names have Windows separators', async () => {
  await restoreBytes(
    target,
    mapEntries((name, bytes) => [
      `Recto library/${name}`.replaceAll('/', '\\'),
      bytes,
    ]),
  );

  expect(await readContents(target)).toEqual(await readContents(source));
});

it.each([
  [
    'a truncated file',
    () => archiveBytes.slice(0, archiveBytes.length / 2),
    'damaged',
  ],
  [
    'a changed image',
    () =>
      mapEntries((name, bytes) => [
        name,
        name.includes('Originals') ? bytes.slice(1) : bytes,
      ]),
    'damaged',
  ],
  [
    'a record with a path outside the library',
    () => replaceInManifest('"rawPath": "raw/', '"rawPath": "../'),
    'damaged',
  ],
  ['another ZIP', () => zipSync({'notes.txt': strToU8('text')}), 'foreign'],
  [
    'another app’s library.json',
    () => zipSync({'library.json': strToU8('{"books": []}')}),
    'foreign',
  ],
  [
    'a newer format',
    () => replaceInManifest('"formatVersion": 1', '"formatVersion": 2'),
    'newerVersion',
  ],
  [
    'an entry above the target directory',
    () => mapEntries((name, bytes) => [`../${name}`, bytes]),
    'unsafeEntry',
  ],
  [
    'an absolute entry',
    () => mapEntries((name, bytes) => [`/${name}`, bytes]),
    'unsafeEntry',
  ],
])(
  'rejects %s and changes nothing',
  async (_description, createBytes, fault) => {
    const expectedContents = await readContents(target);

    await expect(restoreBytes(target, createBytes())).rejects.toMatchObject({
      fault,
    });

    expect(await readContents(target)).toEqual(expectedContents);
  },
);

it('rejects an archive that does not fit', async () => {
  target.files.freeBytes = 1e6;

  await expect(restoreBytes(target, archiveBytes)).rejects.toThrow(
    InsufficientSpaceError,
  );
});
