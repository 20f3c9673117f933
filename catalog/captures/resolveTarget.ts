import type {Catalog} from '../Catalog';
import {getAppliedAspectRatio} from '../images/correctedSize';
import {findWorkDetails} from '../works/workDetails';
import type {CaptureTarget} from './pendingCaptures';

interface ResolvedTarget {
  target: CaptureTarget;
  aspectRatio: number | null;
}

/** A capture whose work has since been deleted becomes a new work, so the photo is not lost. */
export async function resolveTarget(
  catalog: Catalog,
  target: CaptureTarget,
): Promise<ResolvedTarget> {
  const details =
    target.kind === 'newWork'
      ? null
      : await findWorkDetails(catalog, target.workId);
  if (!details || details.work.deleted) {
    return {target: {kind: 'newWork'}, aspectRatio: null};
  }
  const {work, currentVersion} = details;
  const followsDimensions = target.kind === 'stage' && currentVersion !== null;
  return {
    target,
    aspectRatio: followsDimensions
      ? getAppliedAspectRatio(currentVersion, work)
      : null,
  };
}
