import type {WorkData} from '../../catalog/types';
import {encodeCsv, type CsvCell} from '../../exporting/encodeCsv';

export interface WorkCsvRow extends WorkData {
  collectionNames: string[];
  imageEntryName: string | null;
}

/** Excel turns text such as the edition 3/25 into a date, and the inventory number 007 into 7. */
const NUMERIC_TEXT = /^[\d\s/.:-]+$/;
/** Excel shows these unchanged. From 12 digits it uses scientific notation. */
const PLAIN_INTEGER = /^[1-9]\d{0,10}$/;

function keepAsText(text: string | null): string | null {
  return text !== null && NUMERIC_TEXT.test(text) && !PLAIN_INTEGER.test(text)
    ? `'${text}`
    : text;
}

const COLUMNS: Record<string, (row: WorkCsvRow) => CsvCell> = {
  'Inventory number': row => keepAsText(row.inventoryNumber),
  Title: row => keepAsText(row.title),
  Artist: row => row.artist,
  Year: row => row.year,
  Medium: row => row.medium,
  Height: row => row.height,
  Width: row => row.width,
  Depth: row => row.depth,
  Unit: row => row.unit,
  Status: row => row.status.replace('_', ' '),
  Price: row => row.price,
  Currency: row => (row.price === null ? null : row.currency),
  Location: row => keepAsText(row.location),
  Edition: row => keepAsText(row.edition),
  Inscriptions: row => row.inscriptions,
  Tags: row => row.tags.join('; '),
  Collections: row => row.collectionNames.join('; '),
  Notes: row => row.notes,
  Image: row => row.imageEntryName,
  ID: row => row.id,
};

export function encodeWorksCsv(rows: WorkCsvRow[]): Uint8Array {
  return encodeCsv(
    Object.keys(COLUMNS),
    rows.map(row => Object.values(COLUMNS).map(getCell => getCell(row))),
  );
}
