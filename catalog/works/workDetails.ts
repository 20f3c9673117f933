import type {Catalog} from '../Catalog';
import {decodeRow, JSON_LIST, type SqlRow} from '../database/columns';
import type {SqlExecutor} from '../database/openDatabase';
import {RecordNotFoundError} from '../errors';
import {sortByName} from '../normalizeText';
import {selectData} from '../records/readRecords';
import {RECORD_DEFINITIONS} from '../records/recordTypes';
import type {
  Collection,
  ImageVersion,
  Stage,
  SyncState,
  Work,
  WorkData,
} from '../types';
import {CURRENT_VERSION_ID_SQL, SYNC_STATE_SQL} from './workSql';

export interface StageDetails extends Stage {
  version: ImageVersion;
}

export interface WorkDetails {
  work: Work;
  /** Null while sync has delivered the work but none of its images. */
  currentVersion: ImageVersion | null;
  /** Oldest first. */
  stages: StageDetails[];
  additionalPhotos: StageDetails[];
  collections: Collection[];
  conflictCopies: ImageVersion[];
}

/** The properties of `WorkDetails` that list photos. */
export type PhotoGroup = 'stages' | 'additionalPhotos';

interface WorkRow extends SqlRow {
  updatedAt: string;
  resolvedVersionId: string | null;
  resolvedSyncState: SyncState;
}

function groupByWorkId<Child extends {workId: string}>(
  children: Child[],
): Map<string, Child[]> {
  const groups = new Map<string, Child[]>();
  for (const child of children) {
    groups.set(child.workId, [...(groups.get(child.workId) ?? []), child]);
  }
  return groups;
}

async function selectWorks(
  executor: SqlExecutor,
  workIds: string[],
): Promise<Work[]> {
  const rows = await executor.selectRows<WorkRow>(
    `SELECT works.*, ${CURRENT_VERSION_ID_SQL} AS resolvedVersionId, ${SYNC_STATE_SQL} AS resolvedSyncState
     FROM json_each(?) AS requested CROSS JOIN works ON works.id = requested.value
     WHERE works.purged = 0 ORDER BY requested.key`,
    [JSON.stringify(workIds)],
  );
  return rows.map(row => ({
    ...decodeRow<WorkData>(RECORD_DEFINITIONS.work.columns, row),
    currentVersionId: row.resolvedVersionId,
    updatedAt: row.updatedAt,
    syncState: row.resolvedSyncState,
  }));
}

/** `versions` are the work's, newest first. */
function assembleDetails(
  work: Work,
  stages: Stage[],
  versions: ImageVersion[],
  collections: Collection[],
): WorkDetails {
  const currentVersion =
    versions.find(({id}) => id === work.currentVersionId) ?? null;
  const stageDetails = stages.flatMap(stage => {
    const version = [currentVersion, ...versions].find(
      candidate => candidate?.stageId === stage.id,
    );
    return version ? {...stage, version} : [];
  });
  return {
    work,
    currentVersion,
    stages: stageDetails.filter(({kind}) => kind === 'stage'),
    additionalPhotos: stageDetails.filter(({kind}) => kind !== 'stage'),
    collections,
    conflictCopies: versions.filter(version => version.conflictingWork),
  };
}

async function selectWorkDetails(
  executor: SqlExecutor,
  workIds: string[],
): Promise<WorkDetails[]> {
  const condition = `workId IN ${JSON_LIST}`;
  const parameters = [JSON.stringify(workIds)];
  const works = await selectWorks(executor, workIds);
  const stages = await selectData(
    executor,
    'stage',
    `${condition} ORDER BY capturedAt, "order", id`,
    parameters,
  );
  const versions = await selectData(
    executor,
    'imageVersion',
    `${condition} ORDER BY createdAt DESC, id`,
    parameters,
  );
  const links = await selectData(
    executor,
    'workCollection',
    condition,
    parameters,
  );
  const collections = await selectData(
    executor,
    'collection',
    `id IN ${JSON_LIST}`,
    [JSON.stringify(links.map(link => link.collectionId))],
  );

  const stagesByWorkId = groupByWorkId(stages);
  const versionsByWorkId = groupByWorkId(versions);
  const linksByWorkId = groupByWorkId(links);
  const collectionsById = new Map(
    collections.map(collection => [collection.id, collection]),
  );
  return works.map(work =>
    assembleDetails(
      work,
      stagesByWorkId.get(work.id) ?? [],
      versionsByWorkId.get(work.id) ?? [],
      sortByName(
        (linksByWorkId.get(work.id) ?? []).flatMap(
          link => collectionsById.get(link.collectionId) ?? [],
        ),
      ),
    ),
  );
}

/** Keeps the order of `workIds`, and leaves out unknown IDs. Works in the trash are included. */
export function listWorkDetails(
  catalog: Catalog,
  workIds: string[],
): Promise<WorkDetails[]> {
  return selectWorkDetails(catalog.database, workIds);
}

export async function findWorkDetails(
  catalog: Catalog,
  workId: string,
): Promise<WorkDetails | null> {
  const [details] = await listWorkDetails(catalog, [workId]);
  return details ?? null;
}

/** Throws `RecordNotFoundError` for an unknown ID. It can run inside a transaction. */
export async function getWorkDetails(
  executor: SqlExecutor,
  workId: string,
): Promise<WorkDetails> {
  const [details] = await selectWorkDetails(executor, [workId]);
  if (!details) {
    throw new RecordNotFoundError('work', workId);
  }
  return details;
}
