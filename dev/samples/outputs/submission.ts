import {basename} from 'node:path';
import {exportSubmission} from '../../../exporting/submission/exportSubmission';
import {DEFAULT_SUBMISSION_SETTINGS} from '../../../exporting/submission/submissionSettings';
import type {SampleCatalog} from '../createSampleCatalog';
import type {SampleFiles} from '../writeSamples';

const WORK_COUNT = 5;

export async function createSampleFiles({
  catalog,
  workIds,
}: SampleCatalog): Promise<SampleFiles> {
  const paths = await exportSubmission(catalog, {
    workIds: workIds.slice(0, WORK_COUNT),
    settings: DEFAULT_SUBMISSION_SETTINGS,
  });
  return Object.fromEntries(
    paths.map(path => [`submission/${basename(path)}`, path]),
  );
}
