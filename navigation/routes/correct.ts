export interface CorrectRouteParams {
  Correct:
    | {mode: 'save'; pendingCaptureIds: string[]}
    | {mode: 'adjust'; pendingCaptureId: string}
    | {mode: 'recorrect'; versionId: string};
  BatchReview: {batchId: string};
}
