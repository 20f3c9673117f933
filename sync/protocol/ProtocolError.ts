export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  digest_mismatch: 400,
  unauthorized: 401,
  not_found: 404,
  unknown_commit: 409,
  too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  quota_exceeded: 507,
} as const;

/** A refusal that the server sends as `{code, message}` with `statusCode`. */
export class ProtocolError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: keyof typeof ERROR_STATUS_CODES,
    message: string,
  ) {
    super(message);
    this.name = 'ProtocolError';
    this.statusCode = ERROR_STATUS_CODES[code];
  }
}
