import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {savePendingCapture} from '../catalog/captures/savePendingCapture';
import {storePhoto, type NewPhoto} from '../catalog/captures/storePhoto';
import {createCatalog, type Catalog} from '../catalog/Catalog';
import {openDatabase} from '../catalog/database/openDatabase';
import type {StageKind, WorkFields} from '../catalog/types';
import {editWorks} from '../catalog/works/editWorks';
import {getWorkDetails} from '../catalog/works/workDetails';
import {MemoryFileStorage} from '../dev/services/MemoryFileStorage';
import type {ImageProcessor} from '../imaging/ImageProcessor';
import {FULL_FRAME} from '../imaging/types';
import type {FileStorage} from '../services/FileStorage';
import {createTestConnection} from './createTestConnection';

let photoCount = 0;

/** Stands still until `advance` is called. */
export function createTestClock(startTime = '2024-06-15T12:00:00.000Z') {
  let timeMs = Date.parse(startTime);
  return {
    getTimeMs: () => timeMs,
    advance(durationMs: number) {
      timeMs += durationMs;
    },
  };
}

/** Only resizes, which is much faster than Skia on the CPU. It ignores corners and color adjustments. */
function createResizingProcessor(files: FileStorage): ImageProcessor {
  return {
    async analyzePhoto() {
      return {
        corners: FULL_FRAME,
        hasUncertainCorners: false,
        isBlurred: false,
        hasGlare: false,
      };
    },
    async detectOutlines() {
      return [];
    },
    async readPixels(path, maxLongEdgePx) {
      const {data, info} = await sharp(await files.readBytes(path))
        .resize(maxLongEdgePx, maxLongEdgePx, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .ensureAlpha()
        .raw()
        .toBuffer({resolveWithObject: true});
      return {
        data: new Uint8ClampedArray(data),
        width: info.width,
        height: info.height,
      };
    },
    async renderCorrected(path, _correction, outputs) {
      const bytes = await files.readBytes(path);
      const buffers = await Promise.all(
        outputs.map(({size, encoding}) =>
          sharp(bytes)
            .resize({...size, fit: 'fill'})
            .toFormat(encoding.format)
            .toBuffer(),
        ),
      );
      return buffers.map(buffer => new Uint8Array(buffer));
    },
  };
}

/** Creates an empty catalog in memory. `overrides` replaces any of `CatalogDependencies`. */
export async function createTestCatalog({
  files = new MemoryFileStorage(),
  clock = createTestClock(),
  ...overrides
} = {}) {
  const catalog = createCatalog({
    database: await openDatabase(await createTestConnection()),
    imageProcessor: createResizingProcessor(files),
    createId: randomUUID,
    files,
    clock,
    ...overrides,
  });
  return {...catalog, files, clock};
}

/** Returns a plain 80 × 60 px image for sharp to encode, in a color that differs from the previous ones. */
export function createPlainImage() {
  photoCount++;
  const [r, g, b] = [0, 4, 8].map(shift => ((photoCount >> shift) % 16) * 17);
  return sharp({
    create: {width: 80, height: 60, channels: 3, background: {r, g, b}},
  });
}

/** Returns a temporary file as the picker or the camera would. */
export async function createPickedPhoto(
  fileName = 'photo.jpg',
  bytes?: Uint8Array,
) {
  const contents = bytes ?? (await createPlainImage().jpeg().toBuffer());
  return {uri: URL.createObjectURL(new Blob([contents])), fileName};
}

export async function addPendingCapture(
  catalog: Catalog,
  {bytes, ...overrides}: Partial<NewPhoto> & {bytes?: Uint8Array} = {},
) {
  // Distinct times give each work and stage a defined order.
  catalog.clock.advance?.(1000);
  return storePhoto(catalog, {
    ...(await createPickedPhoto('photo.jpg', bytes)),
    target: {kind: 'newWork'},
    source: 'import',
    batchId: catalog.createId(),
    batchIndex: 0,
    ...overrides,
  });
}

/** Returns the details of a new work, whose photo is `bytes` or a plain image. */
export async function addWork(
  catalog: Catalog,
  fields: Partial<WorkFields> = {},
  bytes?: Uint8Array,
) {
  const capture = await addPendingCapture(catalog, {bytes});
  const {workId} = await savePendingCapture(catalog, {
    pendingCaptureId: capture.id,
    defaults: {},
  });
  await editWorks(catalog, {workIds: [workId], fields});
  return getWorkDetails(catalog.database, workId);
}

/** Returns the version of a new stage or additional photo. */
export async function addStage(
  catalog: Catalog,
  workId: string,
  kind: StageKind = 'stage',
  bytes?: Uint8Array,
) {
  const capture = await addPendingCapture(catalog, {
    target: {kind, workId},
    bytes,
  });
  return savePendingCapture(catalog, {
    pendingCaptureId: capture.id,
    defaults: {},
  });
}
