import ExifReader from 'exifreader';
import {CorruptImageError, OversizedImageError} from '../../imaging/errors';
import {FULL_FRAME} from '../../imaging/types';
import {
  addPendingCapture,
  createPlainImage,
  createTestCatalog,
} from '../../test/createTestCatalog';
import {TEMPORARY_DIRECTORY} from '../files/paths';
import {getStorageUsage} from '../maintenance';
import {listPendingCaptures} from './pendingCaptures';

const INSET_CORNERS = FULL_FRAME.map(({x, y}) => ({
  x: 0.25 + x / 2,
  y: 0.25 + y / 2,
}));

let catalog;

beforeEach(async () => {
  catalog = await createTestCatalog();
});

it('removes the location', async () => {
  const exif = {IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}};
  const bytes = await createPlainImage().withExif(exif).jpeg().toBuffer();

  const {rawPath} = await addPendingCapture(catalog, {bytes});

  const storedBytes = Buffer.from(await catalog.files.readBytes(rawPath));
  expect(ExifReader.load(bytes)).toHaveProperty('GPSLatitude');
  expect(ExifReader.load(storedBytes)).not.toHaveProperty('GPSLatitude');
});

it('leaves no temporary copy', async () => {
  await addPendingCapture(catalog);

  expect(await catalog.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});

it("starts from the session's white balance and the phone's rotation", async () => {
  const whiteBalance = {whiteTemp: 3000, whiteTint: 10};

  const {correction} = await addPendingCapture(catalog, {
    whiteBalance,
    rotationDegrees: 90,
  });

  expect(correction).toMatchObject({...whiteBalance, rotationDegrees: 90});
});

it.each([
  ['detected corners if they are certain', false, FULL_FRAME],
  ["viewfinder's corners if detection is uncertain", true, INSET_CORNERS],
])('uses the %s', async (_name, hasUncertainCorners, expected) => {
  catalog.imageProcessor.analyzePhoto = async () => ({
    corners: FULL_FRAME,
    hasUncertainCorners,
  });
  const viewfinderOutline = {
    corners: INSET_CORNERS,
    frameSize: {width: 160, height: 120},
  };

  const {correction} = await addPendingCapture(catalog, {viewfinderOutline});

  expect(correction.corners).toEqual(expected);
});

it('keeps a photo whose analysis fails, with uncertain corners', async () => {
  jest
    .spyOn(catalog.imageProcessor, 'analyzePhoto')
    .mockRejectedValue(new Error('Injected failure'));

  await addPendingCapture(catalog);

  expect(await listPendingCaptures(catalog)).toMatchObject([
    {analysis: {hasUncertainCorners: true}},
  ]);
});

it('keeps nothing of a photo that cannot be decoded', async () => {
  jest
    .spyOn(catalog.imageProcessor, 'analyzePhoto')
    .mockRejectedValue(new CorruptImageError());

  await expect(addPendingCapture(catalog)).rejects.toThrow(CorruptImageError);

  expect(await listPendingCaptures(catalog)).toEqual([]);
  expect(await getStorageUsage(catalog)).toMatchObject({usedBytes: 0});
});

it('refuses a file over 200 MB without reading it', async () => {
  jest.spyOn(catalog.files, 'getSizeBytes').mockResolvedValue(200_000_001);
  const readBytes = jest.spyOn(catalog.files, 'readBytes');

  await expect(addPendingCapture(catalog)).rejects.toThrow(OversizedImageError);

  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['camera', true],
  ['import', false],
])(
  'analyzes a photo from the source %s with isFromCamera %s',
  async (source, isFromCamera) => {
    const analyzePhoto = jest.spyOn(catalog.imageProcessor, 'analyzePhoto');

    const {rawPath} = await addPendingCapture(catalog, {source});

    expect(analyzePhoto).toHaveBeenCalledWith(rawPath, {isFromCamera});
  },
);
