import type {SqlExecutor} from '../../catalog/database/openDatabase';
import {selectRecords} from '../../catalog/records/readRecords';
import type {RecordType} from '../../catalog/records/recordTypes';
import type {ArchivedRecord} from './manifest';

export interface WorkRecords {
  work: ArchivedRecord<'work'>;
  /** Oldest first. */
  stages: ArchivedRecord<'stage'>[];
  /** Newest first, so a stage's first version is the one that the app shows. */
  versions: ArchivedRecord<'imageVersion'>[];
  links: ArchivedRecord<'workCollection'>[];
  certificates: ArchivedRecord<'certificate'>[];
}

export interface LibraryRecords {
  works: WorkRecords[];
  collections: ArchivedRecord<'collection'>[];
  presets: ArchivedRecord<'preset'>[];
}

async function readRecords<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  condition = 'TRUE',
): Promise<ArchivedRecord<Type>[]> {
  const records = await selectRecords(executor, type, condition);
  return records.flatMap(({updatedAt, data}) =>
    data ? [{type, updatedAt, data}] : [],
  );
}

/** Reads what an archive holds: everything except the trash, tombstones and sync's conflict copies. */
export async function readLibrary(
  transaction: SqlExecutor,
): Promise<LibraryRecords> {
  const worksById = new Map<string, WorkRecords>();
  for (const work of await readRecords(
    transaction,
    'work',
    'deleted = 0 ORDER BY createdAt',
  )) {
    worksById.set(work.data.id, {
      work,
      stages: [],
      versions: [],
      links: [],
      certificates: [],
    });
  }
  for (const stage of await readRecords(
    transaction,
    'stage',
    'TRUE ORDER BY capturedAt, "order"',
  )) {
    worksById.get(stage.data.workId)?.stages.push(stage);
  }
  for (const version of await readRecords(
    transaction,
    'imageVersion',
    'stageId IS NOT NULL ORDER BY createdAt DESC',
  )) {
    worksById.get(version.data.workId)?.versions.push(version);
  }
  for (const link of await readRecords(transaction, 'workCollection')) {
    worksById.get(link.data.workId)?.links.push(link);
  }
  for (const certificate of await readRecords(transaction, 'certificate')) {
    worksById.get(certificate.data.workId)?.certificates.push(certificate);
  }
  return {
    works: [...worksById.values()],
    collections: await readRecords(transaction, 'collection'),
    presets: await readRecords(transaction, 'preset'),
  };
}
