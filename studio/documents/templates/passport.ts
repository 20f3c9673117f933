import type {DocumentLayout} from '../layout/elements';
import type {TextShaper} from '../text/TextShaper';
import type {DocumentWork} from '../types';
import {getDocumentInfo} from './getDocumentInfo';
import {layOutLabels, type LabelOptions} from './labels';
import {layOutWorkSheet, type WorkSheetOptions} from './workSheet';

/** Lays out each work's passport, followed by the label sheets for all of them. */
export function layOutPassports(
  shaper: TextShaper,
  works: DocumentWork[],
  options: WorkSheetOptions & LabelOptions,
): DocumentLayout {
  return {
    ...getDocumentInfo('passport', works),
    sections: [
      ...works.map(
        work => () => layOutWorkSheet(shaper, work, 'passport', options),
      ),
      ...layOutLabels(shaper, works, options).sections,
    ],
  };
}
