import type {ImageVersion} from '../../catalog/types';
import type {Size} from '../../imaging/types';
import {deduplicateFileNames} from '../fileNames';
import {type ExportedWork, getExportSize} from '../renderWork';
import {anonymizeNamePattern, anonymizeWork} from './anonymize';
import {applyNamePattern} from './namePattern';
import type {SubmissionSettings} from './submissionSettings';

const MIN_NUMBER_DIGITS = 2;

/** `work` holds the facts as the jury sees them. */
export interface SubmissionEntry extends ExportedWork {
  /** Counts from 1. */
  number: number;
  fileName: string;
  /** With padding. Null for a work without an image. */
  size: Size | null;
  /** Whether the image has too few pixels for the requested long edge. */
  isUndersized: boolean;
}

function planImage(
  version: ImageVersion | null,
  {longEdgePx, padding}: SubmissionSettings,
): Pick<SubmissionEntry, 'size' | 'isUndersized'> {
  if (!version) {
    return {size: null, isUndersized: false};
  }
  const size = getExportSize(version, longEdgePx);
  const edgePx = Math.max(size.width, size.height);
  return {
    size: padding === 'none' ? size : {width: edgePx, height: edgePx},
    isUndersized: edgePx < longEdgePx,
  };
}

/** Numbers and names `works` in the given order. The names are unique, ignoring case. */
export function planSubmission(
  works: ExportedWork[],
  settings: SubmissionSettings,
): SubmissionEntry[] {
  const {namePattern, isAsciiOnly, isAnonymous} = settings;
  const digitCount = Math.max(MIN_NUMBER_DIGITS, String(works.length).length);
  const submittedWorks = works.map(({work}) =>
    isAnonymous ? anonymizeWork(work) : work,
  );
  const baseNames = works.map(({work: {artist}}, index) =>
    applyNamePattern(
      submittedWorks[index],
      String(index + 1).padStart(digitCount, '0'),
      {
        namePattern: isAnonymous
          ? anonymizeNamePattern(namePattern, artist)
          : namePattern,
        isAsciiOnly,
      },
    ),
  );
  const uniqueNames = deduplicateFileNames(baseNames);
  return works.map(({currentVersion}, index) => ({
    number: index + 1,
    fileName: `${uniqueNames[index]}.jpg`,
    work: submittedWorks[index],
    currentVersion,
    ...planImage(currentVersion, settings),
  }));
}
