export interface SyncRouteParams {
  ConflictReview: {workId: string};
  DuplicateNumbers: {
    /** Limits the screen to this work's inventory number. */
    workId?: string;
    /** Works that joined an existing library. They are the first to be offered a new number. */
    localWorkIds?: string[];
  };
  ReconnectSync: undefined;
  RecoveryKey: undefined;
  RestoreLibrary: undefined;
  SyncReview: undefined;
  SyncServer: {enablesSync: boolean};
}
