export interface ExportingRouteParams {
  Export: {
    workIds: string[];
    /** Exports this stage or additional photo instead of the current image. */
    stageId?: string;
  };
  Submission: {workIds: string[]};
}
