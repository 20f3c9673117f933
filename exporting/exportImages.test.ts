import {load as loadTags} from 'exifreader';
import {RawFileUnavailableError, StorageFullError} from '../catalog/errors';
import {TaskCancelledError} from '../services/task';
import {addStage, addWork} from '../test/createTestCatalog';
import {drawColorChart} from '../test/photos/colors';
import {
  createExportCatalog,
  createGeotaggedPhoto,
} from '../test/photos/createExportCatalog';
import {
  decodeImage,
  encodeImage,
  readMetadata,
} from '../test/photos/createPhoto';
import {EXPORTS_DIRECTORY} from './exportFiles';
import {exportImages} from './exportImages';

const FIELDS = {
  title: 'Salt & <Ash>',
  artist: 'Łucja Nowak',
  year: 2023,
  medium: 'Oil on linen',
  height: 60,
  width: 80,
  inventoryNumber: 'INV-2023-0007',
  notes: 'Private remark',
  location: 'Home studio',
};

let catalog;
let runExport;

beforeEach(async () => {
  ({catalog, runExport} = await createExportCatalog());
});

function exportWorks(
  works,
  {format = 'png', longEdgePx = null, ...request} = {},
) {
  const workIds = works.map(({work}) => work.id);
  return runExport(exportImages, {
    workIds,
    settings: {format, longEdgePx},
    ...request,
  });
}

describe.each(['png', 'jpeg'])('a %s export', format => {
  async function exportGeotaggedWork() {
    const work = await addWork(catalog, FIELDS, await createGeotaggedPhoto());
    const [{bytes}] = await exportWorks([work], {format});
    return bytes;
  }

  it('has the size of the corrected image and no alpha channel', async () => {
    expect(await readMetadata(await exportGeotaggedWork())).toMatchObject({
      format,
      width: 200,
      height: 150,
      channels: 3,
    });
  });

  it('carries the caption as XMP', async () => {
    const {xmp} = loadTags(await exportGeotaggedWork(), {expanded: true});

    expect(xmp).toMatchObject({
      title: {description: 'Salt & <Ash>'},
      creator: {description: 'Łucja Nowak'},
      description: {
        description:
          'Łucja Nowak, Salt & <Ash>, 2023, Oil on linen, 60 × 80 cm (23 ⅝ × 31 ½ in)',
      },
      ArtworkOrObject: {
        value: [
          {
            AODateCreated: {value: '2023'},
            AOSourceInvNo: {value: 'INV-2023-0007'},
          },
        ],
      },
    });
  });

  it('has exactly one sRGB tag', async () => {
    const text = Buffer.from(await exportGeotaggedWork()).toString('latin1');

    expect(text.match(/sRGB|iCCP|ICC_PROFILE/g)).toEqual(
      format === 'png' ? ['sRGB'] : ['ICC_PROFILE', 'sRGB'],
    );
  });

  it('holds no GPS tags', async () => {
    expect(await readMetadata(await exportGeotaggedWork())).not.toHaveProperty(
      'exif',
    );
  });

  it('holds no private fields', async () => {
    expect(Buffer.from(await exportGeotaggedWork()).toString()).not.toMatch(
      /Private remark|Home studio/,
    );
  });
});

it('keeps every pixel of the raw file in a PNG', async () => {
  const photo = await encodeImage(drawColorChart().png());

  const [{bytes}] = await exportWorks([await addWork(catalog, {}, photo)]);

  expect((await decodeImage(bytes)).data.join()).toBe(
    (await decodeImage(photo)).data.join(),
  );
});

it.each([
  [40, {width: 40, height: 30}],
  [2048, {width: 80, height: 60}],
])(
  'exports 80 × 60 px with a long edge of %d as %j',
  async (longEdgePx, expected) => {
    const [{bytes}] = await exportWorks([await addWork(catalog)], {longEdgePx});

    expect(await readMetadata(bytes)).toMatchObject(expected);
  },
);

it('gives works with the same caption different readable names', async () => {
  const fields = {title: 'Study 1/2', artist: 'Ana Ruiz', year: 2020};
  const works = [
    await addWork(catalog, fields),
    await addWork(catalog, fields),
  ];

  const files = await exportWorks(works, {format: 'jpeg'});

  expect(files.map(({name}) => name)).toEqual([
    'Ana Ruiz - Study 1 2 - 2020.jpg',
    'Ana Ruiz - Study 1 2 - 2020-2.jpg',
  ]);
});

it('exports an additional photo under its own name', async () => {
  const card = await addWork(catalog, {title: 'Card'});
  const {stageId} = await addStage(
    catalog,
    card.work.id,
    'back',
    await createGeotaggedPhoto(),
  );

  const [{name, bytes}] = await exportWorks([card], {stageId});

  expect(name).toBe('Card - back.png');
  expect(await readMetadata(bytes)).toMatchObject({width: 200});
});

it('leaves no file when it is cancelled', async () => {
  const works = [await addWork(catalog), await addWork(catalog)];
  const controller = new AbortController();
  const onProgress = ({completedCount}) =>
    completedCount === 1 && controller.abort();

  const result = exportWorks(works, {signal: controller.signal, onProgress});

  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(await catalog.files.listFiles(EXPORTS_DIRECTORY)).toEqual([]);
});

it('reports full storage', async () => {
  const work = await addWork(catalog);
  catalog.files.freeBytes = 10;

  await expect(exportWorks([work])).rejects.toThrow(StorageFullError);
});

it('reports a raw file that is not on the device', async () => {
  const work = await addWork(catalog);
  await catalog.files.deleteFile(work.currentVersion.rawPath);

  await expect(exportWorks([work])).rejects.toThrow(RawFileUnavailableError);
});
