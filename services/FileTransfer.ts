export interface TransferRequest {
  url: string;
  /** Relative to the storage root. */
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Called whenever bytes have moved. */
  onActivity(): void;
}

/**
 * Streams files from and to disk. Each method resolves to the HTTP status code,
 * and rejects if the transfer does not complete.
 */
export interface FileTransfer {
  /** Sends the file as the body of a PUT request. */
  uploadFile(request: TransferRequest): Promise<number>;
  /** May leave an error body or a partial file at `path`. */
  downloadFile(request: TransferRequest): Promise<number>;
}
