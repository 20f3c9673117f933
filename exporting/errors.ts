/** Sync can deliver a work before its image. */
export class MissingImageError extends Error {
  readonly name = 'MissingImageError';

  constructor(readonly workTitle: string) {
    super(`Work "${workTitle}" has no current image version`);
  }
}

export class SizeCapExceededError extends Error {
  readonly name = 'SizeCapExceededError';

  constructor(
    readonly workTitle: string,
    readonly smallestSizeBytes: number,
  ) {
    super(
      `Work "${workTitle}" needs ${smallestSizeBytes} bytes at the lowest JPEG quality, which exceeds the cap`,
    );
  }
}
