import type {RenderOutput} from '../../imaging/ImageProcessor';
import type {Size} from '../../imaging/types';
import type {Catalog} from '../Catalog';
import {RawFileUnavailableError} from '../errors';
import {commitFiles} from '../files/commitFiles';
import {getThumbnailPath} from '../files/paths';
import {tryEnsureFile} from '../files/tryEnsureFile';
import {getData} from '../records/readRecords';
import {saveRecord} from '../records/writeRecords';
import type {ImageVersion} from '../types';
import {getCorrectedOutput, getThumbnailOutput} from './renderOutputs';

/** Downloads a raw file that is still only on the sync server. Throws `RawFileUnavailableError`. */
export async function ensureRawFile(
  catalog: Catalog,
  {rawPath}: Pick<ImageVersion, 'rawPath'>,
): Promise<void> {
  if (!(await tryEnsureFile(catalog, rawPath))) {
    throw new RawFileUnavailableError(rawPath);
  }
}

async function renderVersion(
  catalog: Catalog,
  version: ImageVersion,
  getOutput: (correctedSize: Size) => RenderOutput,
): Promise<Uint8Array> {
  await ensureRawFile(catalog, version);
  const [bytes] = await catalog.imageProcessor.renderCorrected(
    version.rawPath,
    version,
    [getOutput({width: version.widthPx, height: version.heightPx})],
  );
  return bytes;
}

/** Downloads a missing thumbnail, or else renders it again, which can change its bytes and so its path. */
export async function ensureThumbnail(
  catalog: Catalog,
  version: ImageVersion,
): Promise<ImageVersion> {
  if (await tryEnsureFile(catalog, version.thumbPath)) {
    return version;
  }
  const bytes = await renderVersion(catalog, version, getThumbnailOutput);
  return commitFiles(
    catalog,
    [{bytes, getPath: getThumbnailPath}],
    async (transaction, [thumbPath]) => {
      const storedVersion = await getData(
        transaction,
        'imageVersion',
        version.id,
      );
      const repairedVersion = {...storedVersion, thumbPath};
      if (thumbPath !== storedVersion.thumbPath && !version.conflictingWork) {
        await saveRecord(transaction, 'imageVersion', repairedVersion);
      }
      return repairedVersion;
    },
  );
}

/** Renders a missing corrected image or thumbnail again from the raw file. */
export async function ensureRenderedFiles(
  catalog: Catalog,
  version: ImageVersion,
): Promise<ImageVersion> {
  if (!(await catalog.files.hasFile(version.correctedPath))) {
    const bytes = await renderVersion(catalog, version, getCorrectedOutput);
    // The lookup fails, and no file is stored, if the version was deleted meanwhile.
    await commitFiles(
      catalog,
      [{bytes, getPath: () => version.correctedPath}],
      transaction => getData(transaction, 'imageVersion', version.id),
    );
  }
  return ensureThumbnail(catalog, version);
}
