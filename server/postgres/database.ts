import {
  type Generated,
  Kysely,
  Migrator,
  PostgresDialect,
  type Selectable,
} from 'kysely';
import {Pool, TypeOverrides, types} from 'pg';
import {ProtocolError} from '../../sync/protocol/ProtocolError';
import type {RecordType} from '../../sync/protocol/types';
import {createTables} from './migrations/001-createTables';

const CONNECTION_TIMEOUT_MS = 15_000;

const MIGRATIONS = {'001-createTables': createTables};

export interface RecordRow {
  library_id: string;
  type: RecordType;
  id: string;
  revision: number;
  updated_at: string;
  purged: boolean;
  file_hashes: string[];
  data_json: string;
  device_id: string;
  earlier_writes: Record<string, string>;
}

interface Tables {
  libraries: {
    id: string;
    recovery_key_hash: string;
    last_revision: Generated<number>;
    last_commit_id: string;
    used_bytes: Generated<number>;
  };
  devices: {
    id: string;
    library_id: string;
    name: string;
    token_hash: string;
    has_current_recovery_key: Generated<boolean>;
    created_at: Generated<Date>;
    last_seen_at: Generated<Date>;
  };
  commits: {library_id: string; id: string};
  records: RecordRow;
  files: {
    library_id: string;
    sha256: string;
    size_bytes: number;
    /** When the file was uploaded or last lost a reference. */
    released_at: Generated<Date>;
  };
}

export type Database = Kysely<Tables>;

export function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  // Revisions and byte counts stay far below 2^53.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeOverrides,
  });
  // An `error` event without a listener ends the process. The pool reports only idle clients.
  pool.on('error', onConnectionError);
  pool.on('acquire', client => client.on('error', onConnectionError));
  pool.on('release', (_error, client) =>
    client.off('error', onConnectionError),
  );
  return new Kysely({dialect: new PostgresDialect({pool})});
}

/** Kysely holds an advisory lock meanwhile, so instances can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const {error} = await new Migrator({
    db: database,
    provider: {getMigrations: async () => MIGRATIONS},
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}

/** Runs `operation` in a transaction that excludes every other writer of the library, on any instance. */
export function runWithLibraryLock<Result>(
  database: Database,
  libraryId: string,
  operation: (
    transaction: Database,
    library: Selectable<Tables['libraries']>,
  ) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const library = await transaction
      .selectFrom('libraries')
      .selectAll()
      .where('id', '=', libraryId)
      .forUpdate()
      .executeTakeFirstOrThrow(
        () =>
          new ProtocolError('unauthorized', `Library ${libraryId} was deleted`),
      );
    return operation(transaction, library);
  });
}
