import {Skia} from '@shopify/react-native-skia';
import {UnsupportedImageError} from '../imaging/errors';
import {createPickedPhoto, createTestCatalog} from '../test/createTestCatalog';
import {
  decodeImage,
  drawImage,
  encodeImage,
  readColor,
  readMetadata,
} from '../test/photos/createPhoto';
import {createTestImageProcessor} from '../test/photos/createTestImageProcessor';
import {createIsolatedRuntime} from '../test/worklets/createIsolatedRuntime';
import {exportPhotoView, exportSnapshot} from './exportView';
import {importWallPhoto} from './importWallPhoto';

const WALL_COLOR = [220, 220, 220];
const LEFT_COLOR = [200, 40, 40];
const RIGHT_COLOR = [40, 60, 180];

/** The reference is 1 m square and spans 100 px around the middle of the 200 px photo. */
const REFERENCE = {
  corners: [
    {x: 0.25, y: 0.25},
    {x: 0.75, y: 0.25},
    {x: 0.75, y: 0.75},
    {x: 0.25, y: 0.75},
  ],
  size: {width: 100, height: 100, unit: 'cm'},
};

let catalog;

beforeAll(async () => {
  catalog = await createTestCatalog(createTestImageProcessor());
});

async function createFileUri(bytes) {
  return (await createPickedPhoto('wall', bytes)).uri;
}

describe('exportPhotoView', () => {
  let path;
  let bytes;

  beforeAll(async () => {
    const wall = drawImage({width: 200, height: 200}, () => WALL_COLOR)
      .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
      .jpeg();
    const texture = drawImage({width: 60, height: 40}, x =>
      x < 30 ? LEFT_COLOR : RIGHT_COLOR,
    ).png();
    const photo = await importWallPhoto(
      catalog,
      await createFileUri(await encodeImage(wall)),
    );
    await catalog.files.writeBytes('texture.png', await encodeImage(texture));
    [path] = await exportPhotoView(catalog, createIsolatedRuntime([Skia]), {
      baseName: 'Sea/Sky on the wall',
      photoPath: photo.path,
      reference: REFERENCE,
      texturePath: 'texture.png',
      workBounds: {x: -0.6, y: -0.4, width: 1.2, height: 0.8},
    });
    bytes = await catalog.files.readBytes(path);
  });

  it('draws a work of 1.2 × 0.8 m over 120 × 80 px', async () => {
    const image = await decodeImage(bytes);

    const indices = [...Array(200).keys()];
    const isWork = (x, y) => readColor(image, x, y)[1] < 110;
    expect(indices.filter(x => isWork(x, 100))).toHaveLength(120);
    expect(indices.filter(y => isWork(70, y))).toHaveLength(80);
  });

  it.each([
    ['wall', 10, WALL_COLOR],
    ['left half of the work', 70, LEFT_COLOR],
    ['right half of the work', 130, RIGHT_COLOR],
  ])('keeps the color of the %s', async (_name, x, expectedColor) => {
    const color = readColor(await decodeImage(bytes), x, 100);

    expect(color).toEqual(
      expectedColor.map(value => expect.closeTo(value, -1)),
    );
  });

  it('leaves out the location and all other EXIF data', async () => {
    expect((await readMetadata(bytes)).exif).toBeUndefined();
  });

  it('keeps a slash in the title out of the path', () => {
    expect(path).toMatch(
      /^cache\/exports\/[^/]+\/Sea[^/]*Sky on the wall\.jpg$/,
    );
  });
});

it.each([
  ['png', 'png'],
  ['jpeg', 'jpg'],
])(
  'exportSnapshot gives a %s file the extension %s',
  async (format, extension) => {
    const image = drawImage({width: 8, height: 8}, () => WALL_COLOR).toFormat(
      format,
    );
    const uri = await createFileUri(await encodeImage(image));

    const [path] = await exportSnapshot(catalog, {baseName: 'Iris', uri});

    expect(path.split('/').at(-1)).toBe(`Iris.${extension}`);
  },
);

it('importWallPhoto rejects a file that is not an image', async () => {
  const uri = await createFileUri(
    new TextEncoder().encode('%PDF-1.7 and some text'),
  );

  await expect(importWallPhoto(catalog, uri)).rejects.toThrow(
    UnsupportedImageError,
  );
});
