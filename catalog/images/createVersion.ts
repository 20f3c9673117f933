import {isConvexQuad} from '../../imaging/geometry/quad';
import type {Correction, Size} from '../../imaging/types';
import type {Catalog} from '../Catalog';
import type {Transaction} from '../database/runTransaction';
import {commitFiles} from '../files/commitFiles';
import {getCorrectedPath, getThumbnailPath} from '../files/paths';
import {selectData} from '../records/readRecords';
import {parseRecordData} from '../records/recordSchemas';
import {getTimeAfter, saveRecord} from '../records/writeRecords';
import type {ImageVersion} from '../types';
import {InvalidFieldsError} from '../validation';
import {ensureRawFile} from './ensureFiles';
import {getCorrectedOutput, getThumbnailOutput} from './renderOutputs';

interface NewVersion extends Pick<
  ImageVersion,
  'workId' | 'stageId' | 'rawPath' | 'photo'
> {
  correction: Correction;
  size: Size;
}

/** A stage shows its newest version, so a new one must sort last even if the clock was set back. */
async function getCreationTime(
  transaction: Transaction,
  workId: string,
): Promise<string> {
  const [newestVersion] = await selectData(
    transaction,
    'imageVersion',
    'workId = ? ORDER BY createdAt DESC LIMIT 1',
    [workId],
  );
  return newestVersion
    ? getTimeAfter(newestVersion.createdAt, transaction.now)
    : transaction.now;
}

/** Renders and stores a version. `writeRelatedRows` runs in the same transaction, after the version's row is written. */
export async function createVersion(
  catalog: Catalog,
  {workId, stageId, rawPath, photo, correction, size}: NewVersion,
  writeRelatedRows: (
    transaction: Transaction,
    version: ImageVersion,
  ) => Promise<void>,
): Promise<ImageVersion> {
  if (!isConvexQuad(correction.corners)) {
    throw new InvalidFieldsError({corners: {code: 'invalid'}});
  }
  await ensureRawFile(catalog, {rawPath});
  const [correctedBytes, thumbnailBytes] =
    await catalog.imageProcessor.renderCorrected(rawPath, correction, [
      getCorrectedOutput(size),
      getThumbnailOutput(size),
    ]);
  const id = catalog.createId();
  const newFiles = [
    {bytes: correctedBytes, getPath: () => getCorrectedPath(id)},
    {bytes: thumbnailBytes, getPath: getThumbnailPath},
  ];
  return commitFiles(
    catalog,
    newFiles,
    async (transaction, [correctedPath, thumbPath]) => {
      const version = parseRecordData('imageVersion', {
        ...correction,
        id,
        workId,
        stageId,
        rawPath,
        correctedPath,
        thumbPath,
        widthPx: size.width,
        heightPx: size.height,
        photo,
        conflictingWork: null,
        createdAt: await getCreationTime(transaction, workId),
      } satisfies ImageVersion);
      await saveRecord(transaction, 'imageVersion', version);
      await writeRelatedRows(transaction, version);
      return version;
    },
  );
}
