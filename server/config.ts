import path from 'node:path';

const BYTES_PER_MB = 1024 * 1024;
const DEFAULT_PORT = 8787;
const MAX_PORT = 65535;
const DEFAULT_LIBRARY_QUOTA_MB = 20 * 1024;
const DEFAULT_REGISTRATIONS_PER_HOUR = 20;

/** A fault in the server's environment, which the operator corrects. Its message is one line. */
export class StartupError extends Error {}

export interface HttpConfig {
  logLevel: string;
  registrationsPerHour: number;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string | undefined;
}

export interface ServerConfig extends HttpConfig {
  databaseUrl: string;
  fileStorageDirectory: string;
  host: string;
  port: number;
  libraryQuotaBytes: number;
}

type Environment = Record<string, string | undefined>;

export function readConfig(environment: Environment): ServerConfig {
  function readInteger(
    name: string,
    defaultValue: number,
    maximum = Number.MAX_SAFE_INTEGER,
  ): number {
    const text = environment[name]?.trim() || String(defaultValue);
    if (!/^\d+$/.test(text) || Number(text) > maximum) {
      throw new StartupError(
        `${name} must be an integer from 0 to ${maximum}, received "${text}"`,
      );
    }
    return Number(text);
  }

  const databaseUrl = environment.DATABASE_URL?.trim();
  if (!databaseUrl || !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new StartupError(
      'DATABASE_URL must be set to a PostgreSQL address, such as postgres://recto:password@localhost/recto',
    );
  }
  return {
    databaseUrl,
    fileStorageDirectory: path.resolve(
      environment.FILE_STORAGE_DIRECTORY || path.join(__dirname, 'data'),
    ),
    host: environment.HOST || '127.0.0.1',
    port: readInteger('PORT', DEFAULT_PORT, MAX_PORT),
    libraryQuotaBytes:
      readInteger('LIBRARY_QUOTA_MB', DEFAULT_LIBRARY_QUOTA_MB) * BYTES_PER_MB,
    registrationsPerHour: readInteger(
      'REGISTRATIONS_PER_HOUR',
      DEFAULT_REGISTRATIONS_PER_HOUR,
    ),
    trustedProxies: environment.TRUSTED_PROXIES || undefined,
    logLevel: environment.LOG_LEVEL || 'info',
  };
}
