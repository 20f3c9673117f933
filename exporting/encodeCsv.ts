import {unparse} from 'papaparse';

export type CsvCell = string | number | null;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Spreadsheets evaluate text that starts like this. Papa Parse's own pattern misses multiline text. */
const FORMULA_PREFIX = /^(?:[\t\r]|\s*[=+\-@])/;

/** Returns a CSV file for spreadsheets. Text that would run as a formula gets a leading apostrophe. */
export function encodeCsv(header: string[], rows: CsvCell[][]): Uint8Array {
  const csv = unparse([header, ...rows], {escapeFormulae: FORMULA_PREFIX});
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${csv}\r\n`);
}
