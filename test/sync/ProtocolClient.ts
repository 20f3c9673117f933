import {createHash} from 'node:crypto';
import {type ClientRequest, request} from 'node:http';
import type {
  PullResponse,
  PulledRecord,
  PushResponse,
  PushResult,
  PushedRecord,
  RegisterResponse,
} from '../../sync/protocol/types';

/** Speaks the wire protocol with `fetch` alone, independently of the app's client. */
export class ProtocolClient {
  constructor(
    readonly serverUrl: string,
    readonly token = '',
    readonly deviceId = '',
    readonly recoveryKey = '',
  ) {}

  /** Registers a device in a new library, or in the library of `recoveryKey`. */
  static async registerDevice(
    serverUrl: string,
    recoveryKey?: string,
  ): Promise<ProtocolClient> {
    const registration = await new ProtocolClient(
      serverUrl,
    ).requestJson<RegisterResponse>('POST', '/sync/register', {
      deviceName: 'Test phone',
      recoveryKey,
    });
    return new ProtocolClient(
      serverUrl,
      registration.token,
      registration.deviceId,
      registration.recoveryKey ?? recoveryKey,
    );
  }

  registerSecondDevice(): Promise<ProtocolClient> {
    return ProtocolClient.registerDevice(this.serverUrl, this.recoveryKey);
  }

  sendRequest(
    method: string,
    path: string,
    body?: object,
    headers: Record<string, string> = {},
  ): Promise<Response> {
    return fetch(this.serverUrl + path, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(body && {'content-type': 'application/json'}),
        ...headers,
      },
      body: JSON.stringify(body),
    });
  }

  async requestJson<Body>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const response = await this.sendRequest(method, path, body);
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return response.json();
  }

  pushRecords(records: PushedRecord[]): Promise<PushResponse> {
    return this.requestJson('POST', '/sync/push', {records});
  }

  async pushRecord(overrides: Partial<PushedRecord> = {}): Promise<PushResult> {
    const {results} = await this.pushRecords([createRecord(overrides)]);
    return results[0];
  }

  pullPage(since = 0, limit = 500): Promise<PullResponse> {
    return this.requestJson('GET', `/sync/pull?since=${since}&limit=${limit}`);
  }

  async pullRecords(since = 0): Promise<PulledRecord[]> {
    const {records, hasMore, nextCursor} = await this.pullPage(since);
    return hasMore
      ? [...records, ...(await this.pullRecords(nextCursor))]
      : records;
  }

  uploadFile(
    contents: string,
    sha256 = hashContents(contents),
  ): Promise<Response> {
    return fetch(`${this.serverUrl}/sync/files/${sha256}`, {
      method: 'PUT',
      headers: this.getUploadHeaders(),
      body: contents,
    });
  }

  requestFile(method: 'GET' | 'HEAD', contents: string): Promise<Response> {
    return this.sendRequest(method, `/sync/files/${hashContents(contents)}`);
  }

  /** Starts an upload whose body the caller writes. Without `sizeBytes` it is chunked. */
  openUpload(sha256: string, sizeBytes?: number): ClientRequest {
    return request(`${this.serverUrl}/sync/files/${sha256}`, {
      method: 'PUT',
      headers: {
        ...this.getUploadHeaders(),
        ...(sizeBytes && {'content-length': sizeBytes}),
      },
    });
  }

  private getUploadHeaders(): Record<string, string> {
    return {
      authorization: `Bearer ${this.token}`,
      'content-type': 'application/octet-stream',
    };
  }
}

export function hashContents(contents: string | Uint8Array): string {
  return createHash('sha256').update(contents).digest('hex');
}

/** Returns a timestamp `minuteCount` minutes after a fixed instant. */
export function getTimestamp(minuteCount: number): string {
  return new Date(Date.UTC(2027, 0, 1, 0, minuteCount)).toISOString();
}

export function createRecord(
  overrides: Partial<PushedRecord> = {},
): PushedRecord {
  return {
    type: 'work',
    id: 'work-1',
    updatedAt: getTimestamp(0),
    baseRevision: 0,
    purged: false,
    fileHashes: [],
    data: {title: 'Marsh'},
    ...overrides,
  };
}

export function createRecords(
  recordCount: number,
  idPrefix = 'work',
): PushedRecord[] {
  return Array.from({length: recordCount}, (_, index) =>
    createRecord({id: `${idPrefix}-${index}`}),
  );
}
