import {parse} from 'papaparse';
import {createOutputTags} from '../../imaging/files/outputTags';
import {encodePixels} from '../../imaging/rendering/encodePixels';
import {addWork} from '../../test/createTestCatalog';
import {
  createExportCatalog,
  createGeotaggedPhoto,
} from '../../test/photos/createExportCatalog';
import {
  decodeImage,
  readColor,
  readMetadata,
} from '../../test/photos/createPhoto';
import {createTestImageProcessor} from '../../test/photos/createTestImageProcessor';
import {createCaptionXmp} from '../createCaptionXmp';
import {exportSubmission} from './exportSubmission';
import {DEFAULT_SUBMISSION_SETTINGS} from './submissionSettings';

let catalog;
let runExport;
let harbor;
let marsh;

beforeAll(async () => {
  ({catalog, runExport} = await createExportCatalog());
  const photo = await createGeotaggedPhoto();
  harbor = await addWork(
    catalog,
    {
      artist: 'Ana Ruiz',
      title: 'Harbor, dusk',
      year: 2023,
      medium: 'Oil',
      height: 60,
      width: 80,
      price: 1200,
      inventoryNumber: 'RUIZ-1',
    },
    photo,
  );
  marsh = await addWork(catalog, {artist: 'Ana Ruiz', title: 'Marsh'}, photo);
});

function submitWorks(works, settings = {}) {
  return runExport(exportSubmission, {
    workIds: works.map(({work}) => work.id),
    settings: {...DEFAULT_SUBMISSION_SETTINGS, ...settings},
  });
}

it('writes a baseline sRGB JPEG of the requested size without EXIF', async () => {
  const [{bytes}] = await submitWorks([harbor], {longEdgePx: 120});

  const metadata = await readMetadata(bytes);

  expect(metadata).toMatchObject({
    format: 'jpeg',
    width: 120,
    height: 90,
    isProgressive: false,
  });
  expect(metadata.icc.toString()).toContain('sRGB IEC61966-2.1');
  expect(metadata).not.toHaveProperty('exif');
});

it('lists the files in the chosen order', async () => {
  const [first, second, list] = await submitWorks([marsh, harbor]);

  expect(
    parse(Buffer.from(list.bytes).toString(), {skipEmptyLines: true}).data,
  ).toEqual([
    [
      'Number',
      'File name',
      'Artist',
      'Title',
      'Year',
      'Medium',
      'Dimensions',
      'Price',
      'Currency',
    ],
    ['1', first.name, 'Ana Ruiz', 'Marsh', '', '', '', '', ''],
    [
      '2',
      second.name,
      'Ana Ruiz',
      'Harbor, dusk',
      '2023',
      'Oil',
      '60 × 80 cm (23 ⅝ × 31 ½ in)',
      '1200',
      'USD',
    ],
  ]);
});

it.each([15_000, 25_000, 1_800_000])(
  'uses the highest quality that fits in %d bytes',
  async maxBytes => {
    const {imageProcessor} = createTestImageProcessor(catalog.files);
    const pixels = await imageProcessor.readPixels(
      harbor.currentVersion.rawPath,
      1920,
    );
    const tags = createOutputTags('jpeg', createCaptionXmp(harbor.work));
    const sizesByQuality = Array.from(
      {length: 100},
      (_value, index) =>
        tags.insertInto(
          encodePixels(pixels, {format: 'jpeg', quality: index + 1}),
        ).length,
    );

    const [{bytes}] = await submitWorks([harbor], {sizeCapMb: maxBytes / 1e6});

    expect(bytes).toHaveLength(
      sizesByQuality.findLast(size => size <= maxBytes),
    );
  },
);

it('names the work that no quality fits', async () => {
  await expect(submitWorks([marsh], {sizeCapMb: 0.005})).rejects.toMatchObject({
    name: 'SizeCapExceededError',
    workTitle: 'Marsh',
  });
});

it.each([
  ['black', [0, 0, 0]],
  ['white', [255, 255, 255]],
])('centers the image on a %s square', async (padding, color) => {
  const [{bytes}] = await submitWorks([harbor], {padding});

  const image = await decodeImage(bytes);

  expect([image.width, image.height]).toEqual([200, 200]);
  expect([readColor(image, 100, 10), readColor(image, 100, 195)]).toEqual([
    color,
    color,
  ]);
});

it('leaves the artist out of every name and file in anonymous mode', async () => {
  const files = await submitWorks([harbor, marsh], {isAnonymous: true});

  const allText = files
    .map(({name, bytes}) => name + Buffer.from(bytes).toString())
    .join();

  expect(allText).toContain('Harbor, dusk');
  expect(allText).not.toMatch(/Ruiz|Artist|creator/i);
});
