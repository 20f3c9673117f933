import type {
  Device,
  PullResponse,
  PushResponse,
  PushedRecord,
  RegisterRequest,
  RegisterResponse,
} from '../protocol/types';

export interface TransportOptions {
  serverUrl: string;
  token?: string;
  signal?: AbortSignal;
}

/** The server's endpoints. A call rejects with `NoResponseError`, `HttpStatusError` or `InvalidResponseError`. */
export interface SyncTransport {
  registerDevice(request: RegisterRequest): Promise<RegisterResponse>;
  pushRecords(
    records: PushedRecord[],
    commitId: string | null,
  ): Promise<PushResponse>;
  pullRecords(since: number, commitId: string | null): Promise<PullResponse>;
  hasFile(sha256: string): Promise<boolean>;
  uploadFile(sha256: string, path: string): Promise<void>;
  downloadFile(sha256: string, path: string): Promise<void>;
  listDevices(): Promise<Device[]>;
  revokeDevice(deviceId: string): Promise<void>;
  /** Returns the new key. */
  replaceRecoveryKey(): Promise<string>;
  deleteLibrary(): Promise<void>;
}
