import {sql} from 'kysely';
import {type ServerConfig, StartupError} from './config';
import {createApp} from './http/createApp';
import {collectGarbage} from './postgres/collectGarbage';
import {migrateDatabase, openDatabase} from './postgres/database';
import {FileVolume} from './postgres/FileVolume';
import {PostgresFileStore} from './postgres/PostgresFileStore';
import {PostgresLibraryStore} from './postgres/PostgresLibraryStore';
import {PostgresRecordStore} from './postgres/PostgresRecordStore';

/** Short, so that a server that restarts often still deletes expired files. */
const FIRST_GARBAGE_COLLECTION_DELAY_MS = 5 * 60 * 1000;
const GARBAGE_COLLECTION_INTERVAL_MS = 6 * 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface RunningServer {
  url: string;
  /** Finishes the requests in progress, then closes the database connections. */
  stop(): Promise<void>;
}

export async function startServer(
  config: ServerConfig,
): Promise<RunningServer> {
  const {fileStorageDirectory, host, libraryQuotaBytes, port} = config;
  const volume = new FileVolume(fileStorageDirectory);
  const database = openDatabase(config.databaseUrl, error =>
    app.log.warn(`Database connection failed: ${error.message}`),
  );
  async function checkHealth(): Promise<void> {
    await sql`select 1`.execute(database);
  }
  const app = createApp(
    {
      libraries: new PostgresLibraryStore(database, volume, libraryQuotaBytes),
      records: new PostgresRecordStore(database, libraryQuotaBytes),
      files: new PostgresFileStore(database, volume, libraryQuotaBytes),
      checkHealth,
    },
    config,
  );

  try {
    await runStartupStep('connect to PostgreSQL at DATABASE_URL', checkHealth);
    await runStartupStep('migrate the database', () =>
      migrateDatabase(database),
    );
    await runStartupStep('write to FILE_STORAGE_DIRECTORY', () =>
      volume.createDirectories(),
    );
    await runStartupStep(`listen on ${host}:${port}`, () =>
      app.listen({host, port}),
    );
  } catch (error) {
    await database.destroy();
    throw error;
  }

  function runGarbageCollection(): void {
    collectGarbage(database, volume, new Date()).catch((error: unknown) =>
      app.log.error(error, 'Garbage collection failed'),
    );
    garbageCollectionTimer = setTimeout(
      runGarbageCollection,
      GARBAGE_COLLECTION_INTERVAL_MS,
    );
  }
  let garbageCollectionTimer = setTimeout(
    runGarbageCollection,
    FIRST_GARBAGE_COLLECTION_DELAY_MS,
  );

  return {
    url: app.listeningOrigin,
    async stop() {
      app.log.info('Shutting down');
      clearTimeout(garbageCollectionTimer);
      const shutdownTimer = setTimeout(
        () => app.server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await app.close();
      clearTimeout(shutdownTimer);
      await database.destroy();
    },
  };
}

async function runStartupStep(
  description: string,
  runStep: () => Promise<unknown>,
): Promise<void> {
  try {
    await runStep();
  } catch (error) {
    // A refused connection to a host with several addresses has a code but no message.
    const {code, message} = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot ${description}: ${message || code}`);
  }
}
