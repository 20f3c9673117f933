export interface CorrectRouteParams {
  Correct:
    | {mode: 'save'; pendingCaptureIds: string[]}
    | {mode: 'adjust'; pendingCaptureId: string}
    | {mode: 'recorrect'; versionId: string};
  /** `savedWorkIds` are the works of this batch that Correct has already saved. */
  BatchReview: {batchId: string; savedWorkIds?: string[]};
}
