import axios, {type AxiosRequestConfig} from 'axios';
import type {Schema} from 'yup';
import type {FileTransfer} from '../../services/FileTransfer';
import {
  HttpStatusError,
  InvalidResponseError,
  NoResponseError,
  hasStatusCode,
} from '../errors';
import {
  COMMIT_ID_HEADER,
  type Device,
  FILE_CONTENT_TYPE,
  type PullResponse,
  type PushResponse,
  type PushedRecord,
  type RegisterRequest,
  type RegisterResponse,
} from '../protocol/types';
import {
  devicesResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
  recoveryKeyResponseSchema,
  registerResponseSchema,
} from './responseSchemas';
import type {SyncTransport, TransportOptions} from './SyncTransport';

const DEFAULT_TIMEOUT_MS = 30_000;

/** A page commits in one transaction, during which the screens cannot read the database. */
const PAGE_RECORD_COUNT = 200;

export class HttpTransport implements SyncTransport {
  /** `timeoutMs` limits a JSON request as a whole, and a file transfer's time without activity. */
  constructor(
    private readonly fileTransfer: FileTransfer,
    private readonly options: TransportOptions,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {}

  registerDevice(data: RegisterRequest): Promise<RegisterResponse> {
    return this.sendRequest(
      {method: 'POST', url: 'register', data},
      registerResponseSchema,
    );
  }

  pushRecords(
    records: PushedRecord[],
    commitId: string | null,
  ): Promise<PushResponse> {
    return this.sendRequest(
      {
        method: 'POST',
        url: 'push',
        data: {records},
        headers: {[COMMIT_ID_HEADER]: commitId},
      },
      pushResponseSchema,
    );
  }

  pullRecords(since: number, commitId: string | null): Promise<PullResponse> {
    return this.sendRequest(
      {
        url: 'pull',
        params: {since, limit: PAGE_RECORD_COUNT},
        headers: {[COMMIT_ID_HEADER]: commitId},
      },
      pullResponseSchema,
    );
  }

  async hasFile(sha256: string): Promise<boolean> {
    try {
      await this.sendRequest({method: 'HEAD', url: `files/${sha256}`});
      return true;
    } catch (error) {
      if (hasStatusCode(error, 404)) {
        return false;
      }
      throw error;
    }
  }

  uploadFile(sha256: string, path: string): Promise<void> {
    return this.transferFile('uploadFile', sha256, path, {
      'Content-Type': FILE_CONTENT_TYPE,
    });
  }

  downloadFile(sha256: string, path: string): Promise<void> {
    return this.transferFile('downloadFile', sha256, path, {});
  }

  async listDevices(): Promise<Device[]> {
    const body = await this.sendRequest<{devices: Device[]}>(
      {url: 'devices'},
      devicesResponseSchema,
    );
    return body.devices;
  }

  async revokeDevice(deviceId: string): Promise<void> {
    await this.sendRequest({
      method: 'DELETE',
      url: `devices/${encodeURIComponent(deviceId)}`,
    });
  }

  async replaceRecoveryKey(): Promise<string> {
    const body = await this.sendRequest<{recoveryKey: string}>(
      {method: 'POST', url: 'recovery-key', data: {}},
      recoveryKeyResponseSchema,
    );
    return body.recoveryKey;
  }

  async deleteLibrary(): Promise<void> {
    await this.sendRequest({method: 'DELETE', url: 'library'});
  }

  private getAuthorizationHeader(): Record<string, string> {
    const {token} = this.options;
    return token ? {Authorization: `Bearer ${token}`} : {};
  }

  private async sendRequest<Body>(
    config: AxiosRequestConfig,
    bodySchema?: Schema,
  ): Promise<Body> {
    const {status, headers, data} = await axios
      .request<Body>({
        ...config,
        baseURL: `${this.options.serverUrl}/sync`,
        headers: {...config.headers, ...this.getAuthorizationHeader()},
        signal: this.options.signal,
        timeout: this.timeoutMs,
        validateStatus: null,
      })
      .catch(throwNoResponse);
    assertSuccess(status, Number(headers['retry-after']) * 1000 || 0);
    if (bodySchema && !bodySchema.isValidSync(data, {strict: true})) {
      throw new InvalidResponseError(
        `The response to /sync/${config.url} does not match the protocol`,
      );
    }
    return data;
  }

  private async transferFile(
    method: keyof FileTransfer,
    sha256: string,
    path: string,
    headers: Record<string, string>,
  ): Promise<void> {
    const {serverUrl, signal} = this.options;
    if (signal?.aborted) {
      throw new NoResponseError(`The transfer of ${path} was cancelled`);
    }
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    signal?.addEventListener('abort', abortTransfer);
    let idleTimer = setTimeout(abortTransfer, this.timeoutMs);
    try {
      const statusCode = await this.fileTransfer[method]({
        url: `${serverUrl}/sync/files/${sha256}`,
        path,
        headers: {...headers, ...this.getAuthorizationHeader()},
        signal: controller.signal,
        onActivity: () => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(abortTransfer, this.timeoutMs);
        },
      }).catch(throwNoResponse);
      assertSuccess(statusCode);
    } finally {
      clearTimeout(idleTimer);
      signal?.removeEventListener('abort', abortTransfer);
    }
  }
}

/** Keeps only the message, because axios's error holds the request's token. */
function throwNoResponse(error: Error): never {
  throw new NoResponseError(error.message);
}

function assertSuccess(statusCode: number, retryAfterMs?: number): void {
  if (statusCode < 200 || statusCode >= 300) {
    throw new HttpStatusError(statusCode, retryAfterMs);
  }
}
