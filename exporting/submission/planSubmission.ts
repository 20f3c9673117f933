import {deduplicateFileNames} from '../fileNames';
import type {ExportedWork} from '../renderWork';
import {anonymizeNamePattern, anonymizeWork} from './anonymize';
import {applyNamePattern} from './namePattern';
import type {SubmissionSettings} from './submissionSettings';

const MIN_NUMBER_DIGITS = 2;

/** `work` holds the facts as the jury sees them. */
export interface SubmissionEntry extends ExportedWork {
  fileName: string;
}

type NamingSettings = Pick<
  SubmissionSettings,
  'namePattern' | 'isAsciiOnly' | 'isAnonymous'
>;

/** Numbers and names `works` in the given order. The names are unique, ignoring case. */
export function planSubmission(
  works: ExportedWork[],
  {namePattern, isAsciiOnly, isAnonymous}: NamingSettings,
): SubmissionEntry[] {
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
  return deduplicateFileNames(baseNames).map((baseName, index) => ({
    work: submittedWorks[index],
    currentVersion: works[index].currentVersion,
    fileName: `${baseName}.jpg`,
  }));
}
