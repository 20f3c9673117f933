import {getOutputSize} from '../../imaging/geometry/getOutputSize';
import type {Correction, Size} from '../../imaging/types';
import {reportProgress, type TaskControl} from '../../services/task';
import {getPendingCapture} from '../captures/pendingCaptures';
import {resolveTarget} from '../captures/resolveTarget';
import type {Catalog} from '../Catalog';
import {getData} from '../records/readRecords';
import {saveRecord} from '../records/writeRecords';
import type {ImageVersion} from '../types';
import {getWorkDetails} from '../works/workDetails';
import {
  getAppliedAspectRatio,
  getCorrectedSize,
  getEnteredAspectRatio,
  type CorrectionSource,
} from './correctedSize';
import {getCorrection} from './corrections';
import {createVersion} from './createVersion';
import {ensureRawFile} from './ensureFiles';

export type CorrectionSubject =
  {pendingCaptureId: string} | {versionId: string};

export interface Recorrection {
  versionId: string;
  correction: Correction;
}

async function getVersionAspectRatio(
  catalog: Catalog,
  version: ImageVersion,
): Promise<number | null> {
  const {work, stages} = await getWorkDetails(catalog.database, version.workId);
  const isTimelineStage = stages.some(stage => stage.id === version.stageId);
  return isTimelineStage ? getAppliedAspectRatio(version, work) : null;
}

/** The raw file is on the device once this resolves. */
export async function getCorrectionSource(
  catalog: Catalog,
  subject: CorrectionSubject,
): Promise<CorrectionSource> {
  if ('pendingCaptureId' in subject) {
    const {rawPath, photo, correction, target} = await getPendingCapture(
      catalog.database,
      subject.pendingCaptureId,
    );
    const {aspectRatio} = await resolveTarget(catalog, target);
    return {rawPath, photo, correction, aspectRatio};
  }
  const version = await getData(
    catalog.database,
    'imageVersion',
    subject.versionId,
  );
  await ensureRawFile(catalog, version);
  return {
    rawPath: version.rawPath,
    photo: version.photo,
    correction: getCorrection(version),
    aspectRatio: await getVersionAspectRatio(catalog, version),
  };
}

function supersedeVersion(
  catalog: Catalog,
  previousVersion: ImageVersion,
  correction: Correction,
  size: Size,
): Promise<ImageVersion> {
  return createVersion(
    catalog,
    {...previousVersion, correction, size},
    async (transaction, version) => {
      // This fails if the stage, and so its raw file, was deleted during rendering.
      await getData(transaction, 'imageVersion', previousVersion.id);
      const {work, currentVersion} = await getWorkDetails(
        transaction,
        version.workId,
      );
      if (currentVersion?.stageId === version.stageId) {
        await saveRecord(transaction, 'work', {
          ...work,
          currentVersionId: version.id,
        });
      }
    },
  );
}

/** Adds a version that shares the raw file, and shows it in place of `versionId`. */
export async function recorrectVersion(
  catalog: Catalog,
  {versionId, correction}: Recorrection,
): Promise<ImageVersion> {
  const version = await getData(catalog.database, 'imageVersion', versionId);
  const aspectRatio = await getVersionAspectRatio(catalog, version);
  const size = getCorrectedSize({
    photo: version.photo,
    correction,
    aspectRatio,
  });
  return supersedeVersion(catalog, version, correction, size);
}

export interface DimensionOptions extends TaskControl {
  /** Renders to the photos' own proportions although the work has dimensions. */
  keepsProportions?: boolean;
}

/** Renders each stage to the work's stored dimensions, or to its photo's proportions if the work has none. */
export async function applyDimensions(
  catalog: Catalog,
  workId: string,
  {keepsProportions, ...control}: DimensionOptions = {},
): Promise<void> {
  const {work, stages} = await getWorkDetails(catalog.database, workId);
  const aspectRatio = keepsProportions ? null : getEnteredAspectRatio(work);
  for (const [index, {version}] of stages.entries()) {
    await reportProgress(control, index, stages.length);
    const correction = getCorrection(version);
    // The user confirmed the dimensions against the current image only. Another stage may lie on its side.
    const size =
      version.id === work.currentVersionId
        ? getOutputSize({...version, aspectRatio})
        : getCorrectedSize({photo: version.photo, correction, aspectRatio});
    if (size.width !== version.widthPx || size.height !== version.heightPx) {
      await supersedeVersion(catalog, version, correction, size);
    }
  }
}
