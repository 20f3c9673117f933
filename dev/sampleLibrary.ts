import type {CaptureTarget} from '../catalog/captures/pendingCaptures';
import {savePendingCapture} from '../catalog/captures/savePendingCapture';
import {storePhoto} from '../catalog/captures/storePhoto';
import type {Catalog} from '../catalog/Catalog';
import {createCollection} from '../catalog/collections/collections';
import {updateStage} from '../catalog/stages/editStages';
import type {ImageVersion, WorkFields} from '../catalog/types';
import {editWorks} from '../catalog/works/editWorks';
import {fitLongEdge} from '../imaging/geometry/fitSize';
import type {ImageProcessor} from '../imaging/ImageProcessor';
import {FULL_FRAME, type ColorAdjustments} from '../imaging/types';
import artworks from './sample-artworks/artworks.json';

export const SAMPLE_ARTIST = 'Sample Artist';

const EXTRA_FIELDS: Record<string, Partial<WorkFields>> = {
  'Harbor at Dusk': {
    status: 'for_sale',
    price: 2400,
    location: 'Studio, rack 2',
    inscriptions: 'Signed, titled and dated on the back.',
    notes: 'Painted from sketches made on the north pier.',
  },
  'Red Field': {status: 'sold', price: 3100},
  'Three Hills': {status: 'in_progress', edition: '3/25'},
  Arches: {status: 'for_sale', price: 180, edition: '12/50'},
  'Our House': {status: 'gifted'},
  'Tide Lines': {status: 'archived'},
  Marsh: {status: 'draft'},
};

const COLLECTIONS = [
  {name: 'Coast', tags: ['seascape', 'water']},
  {name: 'Botanicals', tags: ['botanical']},
  {name: 'Spring open studio', tags: ['abstract', 'still life']},
];

const STAGED_ARTWORK = artworks[0];
const EARLY_STAGES = [
  {
    label: 'Underpainting',
    capturedAt: '2025-03-02T12:00:00.000Z',
    adjustments: {saturation: -0.9, exposure: 0.7, contrast: -0.4},
  },
  {
    label: 'Blocking in',
    capturedAt: '2025-03-19T12:00:00.000Z',
    adjustments: {saturation: -0.45, contrast: -0.3},
  },
];
const FINAL_STAGE = {
  label: 'Varnished',
  capturedAt: '2025-04-30T12:00:00.000Z',
};
const EARLY_STAGE_LONG_EDGE_PX = 480;

/**
 * The sample files are already square and true to color, so they serve as their own
 * renderings. Rendering them in full would delay the preview by half a minute.
 */
function createSampleProcessor({
  files,
  imageProcessor,
}: Catalog): ImageProcessor {
  return {
    ...imageProcessor,
    analyzePhoto: async () => ({
      corners: FULL_FRAME,
      hasUncertainCorners: false,
      isBlurred: false,
      hasGlare: false,
    }),
    async renderCorrected(path, correction, outputs) {
      const smallOutput = {
        ...outputs[0],
        size: fitLongEdge(outputs[0].size, EARLY_STAGE_LONG_EDGE_PX),
      };
      const [bytes] =
        correction.saturation === 0
          ? [await files.readBytes(path)]
          : await imageProcessor.renderCorrected(path, correction, [
              smallOutput,
            ]);
      return outputs.map(() => bytes);
    },
  };
}

/**
 * Adds the sample works and collections, and returns the work IDs in the order of `artworks.json`.
 * `getArtworkUri` returns a URI that `FileStorage.importFile` accepts.
 */
export async function addSampleLibrary(
  appCatalog: Catalog,
  getArtworkUri: (fileName: string) => Promise<string>,
): Promise<string[]> {
  const catalog = {
    ...appCatalog,
    imageProcessor: createSampleProcessor(appCatalog),
  };

  async function savePhoto(
    fileName: string,
    target: CaptureTarget,
    adjustments?: Partial<ColorAdjustments>,
  ): Promise<ImageVersion> {
    const uri = await getArtworkUri(fileName);
    const capture = await storePhoto(catalog, {
      uri,
      fileName,
      target,
      source: 'import',
      batchId: catalog.createId(),
      batchIndex: 0,
    });
    return savePendingCapture(catalog, {
      pendingCaptureId: capture.id,
      correction: {...capture.correction, ...adjustments},
      defaults: {},
    });
  }

  async function addStages({workId, stageId}: ImageVersion): Promise<void> {
    await updateStage(catalog, {stageId: stageId!, ...FINAL_STAGE});
    for (const {adjustments, ...stage} of EARLY_STAGES) {
      const version = await savePhoto(
        STAGED_ARTWORK.file,
        {kind: 'stage', workId},
        adjustments,
      );
      await updateStage(catalog, {stageId: version.stageId!, ...stage});
    }
  }

  const collections = await Promise.all(
    COLLECTIONS.map(async ({name, tags}) => ({
      ...(await createCollection(catalog, name)),
      tags,
    })),
  );
  const workIds: string[] = [];
  // The Library shows the newest work first.
  for (const artwork of artworks.toReversed()) {
    const {file, widthCm, heightCm, ...fields} = artwork;
    const version = await savePhoto(file, {kind: 'newWork'});
    if (artwork === STAGED_ARTWORK) {
      await addStages(version);
    }
    await editWorks(catalog, {
      workIds: [version.workId],
      fields: {
        ...fields,
        artist: SAMPLE_ARTIST,
        width: widthCm,
        height: heightCm,
        status: 'finished',
        ...EXTRA_FIELDS[fields.title],
      },
      addedCollectionIds: collections
        .filter(({tags}) => tags.some(tag => fields.tags.includes(tag)))
        .map(({id}) => id),
      assignsInventoryNumbers: true,
    });
    workIds.unshift(version.workId);
  }
  return workIds;
}
