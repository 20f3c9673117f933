export interface ExportingRouteParams {
  Export: {workIds: string[]};
  Submission: {workIds: string[]};
}
