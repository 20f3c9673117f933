import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import type {StoredRecord} from '../../sync/protocol/conflictRule';
import {toPulledRecord} from '../../sync/protocol/records';
import type {
  PullResponse,
  PushResponse,
  PushedRecord,
} from '../../sync/protocol/types';
import {PushPlan, type RecordWrite} from '../PushPlan';
import {assertWithinQuota} from '../quota';
import type {Caller, RecordStore} from '../SyncStore';
import {type Database, type RecordRow, runWithLibraryLock} from './database';
import {findFileHashes, restartRetention} from './PostgresFileStore';

/** A page ends with the record that reaches this much data, which bounds its memory. */
const PAGE_DATA_BYTES = 8 * 1024 * 1024;

export class PostgresRecordStore implements RecordStore {
  constructor(
    private readonly database: Database,
    private readonly quotaBytes: number,
  ) {}

  async hasCommit(libraryId: string, commitId: string): Promise<boolean> {
    const commit = await this.database
      .selectFrom('commits')
      .select('id')
      .where('library_id', '=', libraryId)
      .where('id', '=', commitId)
      .executeTakeFirst();
    return commit !== undefined;
  }

  /** Revisions are assigned under the library's lock, so commit order equals revision order. */
  pushRecords(
    {libraryId, deviceId}: Caller,
    records: PushedRecord[],
  ): Promise<PushResponse> {
    return runWithLibraryLock(
      this.database,
      libraryId,
      async (transaction, library) => {
        const plan = new PushPlan(
          {
            lastRevision: library.last_revision,
            findRecords: ids => findRecords(transaction, libraryId, ids),
            findFileHashes: hashes =>
              findFileHashes(transaction, libraryId, hashes),
          },
          deviceId,
        );
        const results = await plan.addRecords(records);
        if (plan.writes.size === 0) {
          return {results, commitId: library.last_commit_id};
        }
        assertWithinQuota(
          plan.addedBytes,
          this.quotaBytes - library.used_bytes,
        );
        return {
          results,
          commitId: await storePlan(transaction, libraryId, plan),
        };
      },
    );
  }

  async pullRecords(
    libraryId: string,
    since: number,
    limit: number,
  ): Promise<PullResponse> {
    const {rows} = await sql<RecordRow>`
      select * from (
        select *, sum(octet_length(data_json)) over (order by revision) as total_bytes
        from (
          select * from records
          where library_id = ${libraryId} and revision > ${since}
          order by revision
          limit ${limit}
        ) as candidates
      ) as page
      where total_bytes - octet_length(data_json) < ${PAGE_DATA_BYTES}
      order by revision
    `.execute(this.database);
    // Read after the records, so that `commitId` covers every record on the page.
    const library = await this.database
      .selectFrom('libraries')
      .select(['last_commit_id', 'last_revision'])
      .where('id', '=', libraryId)
      .executeTakeFirstOrThrow();
    const nextCursor = rows.at(-1)?.revision ?? since;
    return {
      records: rows.map(row => toPulledRecord(toStoredRecord(row))),
      nextCursor,
      hasMore: nextCursor < library.last_revision,
      commitId: library.last_commit_id,
    };
  }
}

async function findRecords(
  database: Database,
  libraryId: string,
  ids: string[],
): Promise<StoredRecord[]> {
  // `offset 0` forces one index lookup per ID. A library in its first upload has no
  // statistics yet, and the planner would otherwise scan all of it for every batch.
  const {rows} = await sql<RecordRow>`
    select matches.* from unnest(${ids}::text[]) as pushed (id), lateral (
      select * from records where library_id = ${libraryId} and id = pushed.id offset 0
    ) as matches
  `.execute(database);
  return rows.map(toStoredRecord);
}

/** Returns the new commit's ID. */
async function storePlan(
  transaction: Database,
  libraryId: string,
  plan: PushPlan,
): Promise<string> {
  const commitId = randomUUID();
  const rows = Array.from(plan.writes.values(), write =>
    toRecordRow(libraryId, write),
  );
  await sql`
    with new_commit as (
      insert into commits (library_id, id) values (${libraryId}, ${commitId})
    ), updated_library as (
      update libraries
      set last_revision = ${plan.lastRevision},
        last_commit_id = ${commitId},
        used_bytes = used_bytes + ${plan.addedBytes}
      where id = ${libraryId}
    )
    insert into records
    select * from jsonb_populate_recordset(null::records, ${JSON.stringify(rows)})
    on conflict (library_id, id, type) do update
    set revision = excluded.revision,
      updated_at = excluded.updated_at,
      purged = excluded.purged,
      file_hashes = excluded.file_hashes,
      data_json = excluded.data_json,
      device_id = excluded.device_id,
      earlier_writes = excluded.earlier_writes
  `.execute(transaction);
  if (plan.releasedHashes.size > 0) {
    await restartRetention(transaction, libraryId, [...plan.releasedHashes]);
  }
  return commitId;
}

function toRecordRow(
  libraryId: string,
  {record, dataJson}: RecordWrite,
): RecordRow {
  return {
    library_id: libraryId,
    type: record.type,
    id: record.id,
    revision: record.revision,
    updated_at: record.updatedAt,
    purged: record.purged,
    file_hashes: record.fileHashes,
    data_json: dataJson,
    device_id: record.deviceId,
    earlier_writes: record.earlierWrites,
  };
}

function toStoredRecord(row: RecordRow): StoredRecord {
  return {
    type: row.type,
    id: row.id,
    revision: row.revision,
    updatedAt: row.updated_at,
    purged: row.purged,
    fileHashes: row.file_hashes,
    data: JSON.parse(row.data_json),
    deviceId: row.device_id,
    earlierWrites: row.earlier_writes,
  };
}
