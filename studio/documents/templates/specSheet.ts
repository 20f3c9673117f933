import type {DocumentLayout} from '../layout/elements';
import type {TextShaper} from '../text/TextShaper';
import type {DocumentWork} from '../types';
import {getDocumentInfo} from './getDocumentInfo';
import {layOutWorkSheet, type WorkSheetOptions} from './workSheet';

export function layOutSpecSheets(
  shaper: TextShaper,
  works: DocumentWork[],
  options: WorkSheetOptions,
): DocumentLayout {
  return {
    ...getDocumentInfo('specSheet', works),
    sections: works.map(
      work => () => layOutWorkSheet(shaper, work, 'specSheet', options),
    ),
  };
}
