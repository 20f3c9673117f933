import {formatDimensions} from '../../catalog/captions';
import {type CsvCell, encodeCsv} from '../encodeCsv';
import type {SubmissionEntry} from './planSubmission';

const COLUMNS: Record<string, (entry: SubmissionEntry) => CsvCell> = {
  Number: ({number}) => number,
  'File name': ({fileName}) => fileName,
  Artist: ({work}) => work.artist,
  Title: ({work}) => work.title,
  Year: ({work}) => work.year,
  Medium: ({work}) => work.medium,
  Dimensions: ({work}) => formatDimensions(work),
  Price: ({work}) => work.price,
  Currency: ({work}) => (work.price === null ? null : work.currency),
};

export function encodeImageList(
  entries: SubmissionEntry[],
  isAnonymous: boolean,
): Uint8Array {
  const header = Object.keys(COLUMNS).filter(
    name => !isAnonymous || name !== 'Artist',
  );
  const rows = entries.map(entry => header.map(name => COLUMNS[name](entry)));
  return encodeCsv(header, rows);
}
