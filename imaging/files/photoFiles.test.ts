import {load as loadTags} from 'exifreader';
import fc from 'fast-check';
import {CHART_SIZE, drawColorChart} from '../../test/photos/colors';
import {
  decodeImage,
  encodeImage,
  readMetadata,
} from '../../test/photos/createPhoto';
import {
  CorruptImageError,
  OversizedImageError,
  UnsupportedImageError,
} from '../errors';
import {concatBytes, createDataView, encodeUtf8} from './bytes';
import {parseContainer} from './parseContainer';
import {readPhotoInfo} from './readPhotoInfo';
import {removeLocation} from './removeLocation';

const FORMATS = ['jpeg', 'png', 'webp'];
const CITY = 'Montreuil';
const LOCATION_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><City>${CITY}</City></x:xmpmeta>`;

function createCameraPhoto(format, exifTags = {}) {
  const image = drawColorChart()
    .withMetadata({orientation: 6})
    .withIccProfile('p3')
    .withExif({
      IFD0: {Model: 'Phone 12', ImageDescription: CITY},
      IFD2: {
        DateTimeOriginal: '2026:03:04 10:20:30',
        OffsetTimeOriginal: '+02:00',
        FocalLengthIn35mmFilm: '26',
        ...exifTags,
      },
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '48/1 49/1 19/1'},
    })
    .withXmp(LOCATION_XMP);
  return encodeImage(image.toFormat(format));
}

function readText(bytes) {
  return Buffer.from(bytes).toString('latin1');
}

describe('readPhotoInfo', () => {
  it.each(FORMATS)(
    'reads the upright size, focal length and time of a %s',
    async format => {
      expect(readPhotoInfo(await createCameraPhoto(format))).toEqual({
        format,
        width: CHART_SIZE.height,
        height: CHART_SIZE.width,
        focalLength35mm: 26,
        takenAt: '2026-03-04T08:20:30.000Z',
      });
    },
  );

  it.each([
    ['jpeg', {progressive: true}],
    ['png', {palette: true}],
    ['webp', {lossless: false}],
    ['webp', {lossless: true}],
  ])('reads a %s with %j and no metadata', async (format, options) => {
    const bytes = await encodeImage(drawColorChart().toFormat(format, options));

    expect(readPhotoInfo(bytes)).toEqual({
      format,
      ...CHART_SIZE,
      focalLength35mm: null,
      takenAt: null,
    });
  });

  it('ignores the zeros that a camera writes for unknown values', async () => {
    const bytes = await createCameraPhoto('jpeg', {
      DateTimeOriginal: '0000:00:00 00:00:00',
      FocalLengthIn35mmFilm: '0',
    });

    expect(readPhotoInfo(bytes)).toMatchObject({
      focalLength35mm: null,
      takenAt: null,
    });
  });

  it.each([
    ['heic', '\0\0\0\x18ftypheic'],
    ['avif', '\0\0\0\x1cftypavif'],
    ['tiff', 'II*\0\x08\0\0\0'],
    ['gif', 'GIF89a'],
    ['unknown', '<!doctype html>'],
  ])('names the unsupported format %s', (format, signature) => {
    expect(() => readPhotoInfo(encodeUtf8(signature))).toThrow(
      new UnsupportedImageError(format),
    );
  });

  it.each(FORMATS)('rejects a %s that is truncated anywhere', async format => {
    const bytes = await createCameraPhoto(format);

    fc.assert(
      fc.property(fc.integer({min: 12, max: bytes.length - 1}), length => {
        expect(() => readPhotoInfo(bytes.subarray(0, length))).toThrow(
          CorruptImageError,
        );
      }),
    );
  });

  it('rejects an empty file', () => {
    expect(() => readPhotoInfo(new Uint8Array())).toThrow(CorruptImageError);
  });

  describe('with a header that declares a large size', () => {
    async function createPngDeclaring(width, height) {
      const bytes = await encodeImage(drawColorChart().png());
      createDataView(bytes).setUint32(16, width);
      createDataView(bytes).setUint32(20, height);
      return bytes;
    }

    it('accepts 50 megapixels', async () => {
      expect(readPhotoInfo(await createPngDeclaring(8160, 6144)).width).toBe(
        8160,
      );
    });

    it('rejects 64 megapixels', async () => {
      const bytes = await createPngDeclaring(9248, 6936);

      expect(() => readPhotoInfo(bytes)).toThrow(OversizedImageError);
    });
  });
});

describe('removeLocation', () => {
  describe.each(FORMATS)('of a %s', format => {
    let original;

    beforeAll(async () => {
      original = await createCameraPhoto(format);
    });

    it('removes the GPS tags', () => {
      expect(loadTags(original)).toHaveProperty('GPSLatitude');
      expect(loadTags(removeLocation(original))).not.toHaveProperty(
        'GPSLatitude',
      );
    });

    it('removes place names in XMP and descriptions', () => {
      expect(readText(original)).toContain(CITY);
      expect(readText(removeLocation(original))).not.toContain(CITY);
    });

    it('keeps the orientation, focal length and time', () => {
      expect(readPhotoInfo(removeLocation(original))).toEqual(
        readPhotoInfo(original),
      );
    });

    it('keeps the color profile', async () => {
      const {icc} = await readMetadata(removeLocation(original));

      expect(icc).toEqual((await readMetadata(original)).icc);
    });

    it('keeps the pixels', async () => {
      const image = await decodeImage(removeLocation(original));

      expect(readText(image.data)).toBe(
        readText((await decodeImage(original)).data),
      );
    });

    it('changes nothing the second time', () => {
      const cleaned = removeLocation(original);

      expect(removeLocation(cleaned)).toEqual(cleaned);
    });

    it('removes a secondary image and a video that follow the photo', async () => {
      const video = encodeUtf8('\0\0\0\x18ftypmp42©xyz+48.8221+002.3985/');
      const secondaryImage = await createCameraPhoto('jpeg');

      const cleaned = removeLocation(
        concatBytes([original, secondaryImage, video]),
      );

      expect(cleaned).toEqual(removeLocation(original));
    });
  });

  it('keeps every scan of a progressive JPEG', async () => {
    const bytes = await encodeImage(drawColorChart().jpeg({progressive: true}));

    expect(removeLocation(bytes)).toEqual(bytes);
  });

  it('accepts a photo whose EXIF block is damaged', async () => {
    const original = await createCameraPhoto('jpeg');

    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(), fc.nat(255))), changes => {
        const bytes = original.slice();
        const {exif} = parseContainer(bytes);
        changes.forEach(
          ([index, value]) => (exif[index % exif.length] = value),
        );

        expect(readPhotoInfo(removeLocation(bytes)).format).toBe('jpeg');
      }),
    );
  });
});
