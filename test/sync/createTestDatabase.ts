import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {Client} from 'pg';

/** Linux distributions accept the current user without a password only through this socket. */
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

export interface TestDatabase {
  /** The environment of a server that uses this database, a temporary volume and a free port. */
  environment: {
    DATABASE_URL: string;
    FILE_STORAGE_DIRECTORY: string;
    PORT: string;
  };
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`, by default the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL || getLocalServerUrl();
  const name = `recto_test_${randomUUID().replaceAll('-', '')}`;
  try {
    await runStatement(serverUrl, `create database ${name}`);
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot create a test database: ${message || code}. Start PostgreSQL, or set DATABASE_URL to a server and a role with CREATEDB.`,
    );
  }
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'recto-files-'));
  return {
    environment: {
      DATABASE_URL: serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
      FILE_STORAGE_DIRECTORY: directory,
      PORT: '0',
    },
    async drop() {
      await runStatement(
        serverUrl,
        `drop database if exists ${name} with (force)`,
      );
      await fs.rm(directory, {recursive: true, force: true});
    },
  };
}

function getLocalServerUrl(): string {
  const host = existsSync(LINUX_SOCKET_DIRECTORY)
    ? LINUX_SOCKET_DIRECTORY
    : 'localhost';
  return `postgres://${os.userInfo().username}@${encodeURIComponent(host)}/postgres`;
}

async function runStatement(
  connectionString: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
