import type {Rectangle} from './layout/elements';
import {POINTS_PER_MM, type PaperName} from './paper';
import {countModulesPerSide, MIN_MODULE_SIZE_PT} from './qrCode';
import {formatWorkCode, type WorkCodeFields} from './workCode';

/** Avery product numbers, from the smallest label to the largest. */
export const LABEL_SHEET_NAMES = ['5160', 'L7160', 'L7163', '5163'] as const;
export type LabelSheetName = (typeof LABEL_SHEET_NAMES)[number];

export interface LabelSheet {
  paper: PaperName;
  columnCount: number;
  rowCount: number;
  labelMm: {width: number; height: number};
  /** From the top left corner of the page to that of the first label. */
  originMm: {x: number; y: number};
  pitchMm: {x: number; y: number};
}

export const LABEL_SHEETS: Record<LabelSheetName, LabelSheet> = {
  '5160': {
    paper: 'letter',
    columnCount: 3,
    rowCount: 10,
    labelMm: {width: 66.68, height: 25.4},
    originMm: {x: 4.78, y: 12.7},
    pitchMm: {x: 69.85, y: 25.4},
  },
  '5163': {
    paper: 'letter',
    columnCount: 2,
    rowCount: 5,
    labelMm: {width: 101.6, height: 50.8},
    originMm: {x: 3.96, y: 12.7},
    pitchMm: {x: 106.36, y: 50.8},
  },
  L7160: {
    paper: 'a4',
    columnCount: 3,
    rowCount: 7,
    labelMm: {width: 63.5, height: 38.1},
    originMm: {x: 7.2, y: 15.15},
    pitchMm: {x: 66.04, y: 38.1},
  },
  L7163: {
    paper: 'a4',
    columnCount: 2,
    rowCount: 7,
    labelMm: {width: 99.06, height: 38.1},
    originMm: {x: 4.67, y: 15.15},
    pitchMm: {x: 101.6, y: 38.1},
  },
};

/** Allows for a printer's feed error. */
export const MIN_LABEL_PADDING_PT = 2 * POINTS_PER_MM;

export function countLabels(sheet: LabelSheet): number {
  return sheet.columnCount * sheet.rowCount;
}

/** Returns a label's bounds in points. `index` counts along the rows from the top left. */
export function getLabelBounds(sheet: LabelSheet, index: number): Rectangle {
  const {columnCount, labelMm, originMm, pitchMm} = sheet;
  const column = index % columnCount;
  const row = Math.floor(index / columnCount);
  return {
    x: (originMm.x + column * pitchMm.x) * POINTS_PER_MM,
    y: (originMm.y + row * pitchMm.y) * POINTS_PER_MM,
    width: labelMm.width * POINTS_PER_MM,
    height: labelMm.height * POINTS_PER_MM,
  };
}

/** Returns, in points, the side of the largest code that leaves about half of the label to the text. */
export function getMaxCodeSide({labelMm}: LabelSheet): number {
  return Math.min(
    labelMm.height * POINTS_PER_MM - 2 * MIN_LABEL_PADDING_PT,
    (labelMm.width * POINTS_PER_MM) / 2,
  );
}

/** Returns larger labels on the same paper if a work's code is too dense for `sheetName`, otherwise null. */
export function suggestLargerSheet(
  sheetName: LabelSheetName,
  works: WorkCodeFields[],
): LabelSheetName | null {
  const encoder = new TextEncoder();
  const longestCode = works
    .map(formatWorkCode)
    .reduce((longest, code) =>
      encoder.encode(code).length > encoder.encode(longest).length
        ? code
        : longest,
    );
  const minSide = countModulesPerSide(longestCode) * MIN_MODULE_SIZE_PT;
  const {paper} = LABEL_SHEETS[sheetName];
  const isSuitable = (name: LabelSheetName): boolean =>
    LABEL_SHEETS[name].paper === paper &&
    getMaxCodeSide(LABEL_SHEETS[name]) >= minSide;
  return isSuitable(sheetName)
    ? null
    : (LABEL_SHEET_NAMES.find(isSuitable) ?? null);
}
