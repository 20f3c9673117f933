import type {WorkDetails} from '../catalog/works/workDetails';
import type {ExportedWork} from './renderWork';

export interface SelectedImage extends ExportedWork {
  /** Tells a stage or an additional photo from the work's main image in a file name. */
  stageName?: string;
}

/** Returns the current image of each work or, given `stageId`, only that stage or additional photo. */
export function selectImages(
  works: WorkDetails[],
  stageId?: string,
): SelectedImage[] {
  if (stageId === undefined) {
    return works;
  }
  return works.flatMap(({work, stages, additionalPhotos}) => {
    const stage = [...stages, ...additionalPhotos].find(
      ({id}) => id === stageId,
    );
    if (!stage) {
      return [];
    }
    const defaultName =
      stage.kind === 'stage'
        ? `stage ${stages.indexOf(stage) + 1}`
        : stage.kind;
    return {
      work,
      currentVersion: stage.version,
      stageName: stage.label || defaultName,
    };
  });
}
