export type ArchiveFault =
  'damaged' | 'foreign' | 'newerVersion' | 'unsafeEntry';

export class InvalidArchiveError extends Error {
  readonly name = 'InvalidArchiveError';

  constructor(
    readonly fault: ArchiveFault,
    message: string,
    cause?: unknown,
  ) {
    super(message, {cause});
  }
}

export class InsufficientSpaceError extends Error {
  readonly name = 'InsufficientSpaceError';

  constructor(readonly missingBytes: number) {
    super(`The operation needs ${missingBytes} more bytes of free storage`);
  }
}

export class MissingOriginalError extends Error {
  readonly name = 'MissingOriginalError';

  constructor(
    readonly workTitle: string,
    cause: unknown,
  ) {
    super(`A raw file of the work "${workTitle}" is unavailable`, {cause});
  }
}
