import {StorageFullError} from '../catalog/errors';

export class SyncDisabledError extends Error {
  constructor() {
    super('No request is allowed while sync is off');
  }
}

export class OfflineError extends Error {
  constructor() {
    super('The device has no network connection');
  }
}

/** The request timed out, was cancelled or lost its connection. The server may have carried it out. */
export class NoResponseError extends Error {}

export class HttpStatusError extends Error {
  constructor(
    readonly statusCode: number,
    readonly retryAfterMs = 0,
  ) {
    super(`The sync server answered with status ${statusCode}`);
  }
}

/** Something other than a sync server answered, such as a captive portal. */
export class InvalidResponseError extends Error {}

export class DigestMismatchError extends InvalidResponseError {
  constructor(expectedHash: string, hash: string) {
    super(`Expected a file with SHA-256 ${expectedHash}, received ${hash}`);
  }
}

export class MissingCredentialsError extends Error {
  constructor(serverUrl: string) {
    super(`The keychain holds no token for ${serverUrl}`);
  }
}

export class RemoteFilesError extends Error {
  constructor(readonly fileCount: number) {
    super(`${fileCount} files are stored only on the sync server`);
  }
}

export type SyncProblem =
  | 'offline'
  | 'unreachable'
  | 'disconnected'
  | 'rateLimited'
  | 'quotaExceeded'
  | 'serverFailure'
  | 'notASyncServer'
  | 'storageFull'
  | 'unexpected';

const PROBLEMS_BY_STATUS_CODE: Record<number, SyncProblem> = {
  401: 'disconnected',
  409: 'serverFailure',
  429: 'rateLimited',
  507: 'quotaExceeded',
};

export function hasStatusCode(
  error: unknown,
  ...statusCodes: number[]
): boolean {
  return (
    error instanceof HttpStatusError && statusCodes.includes(error.statusCode)
  );
}

export function classifyProblem(error: unknown): SyncProblem {
  if (error instanceof HttpStatusError) {
    return (
      PROBLEMS_BY_STATUS_CODE[error.statusCode] ??
      (error.statusCode >= 500 ? 'serverFailure' : 'notASyncServer')
    );
  }
  if (error instanceof OfflineError) {
    return 'offline';
  }
  if (error instanceof NoResponseError) {
    return 'unreachable';
  }
  if (error instanceof InvalidResponseError) {
    return 'notASyncServer';
  }
  if (error instanceof MissingCredentialsError) {
    return 'disconnected';
  }
  return error instanceof StorageFullError ? 'storageFull' : 'unexpected';
}
