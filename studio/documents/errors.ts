export class MissingArtistError extends Error {
  readonly name = 'MissingArtistError';

  constructor(workId: string) {
    super(`Work ${workId} has no artist, and options.artistName is blank`);
  }
}

export class WorkCountError extends Error {
  readonly name = 'WorkCountError';

  constructor(workCount: number, maxWorkCount: number) {
    super(`Expected 1 to ${maxWorkCount} works, received ${workCount}`);
  }
}

export class DocumentFileUnavailableError extends Error {
  readonly name = 'DocumentFileUnavailableError';

  constructor(path: string) {
    super(`Document ${path} is not stored and was not downloaded`);
  }
}
