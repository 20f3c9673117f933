export interface WorksRouteParams {
  WorkDetail: {workId: string};
  /** For a new work, closing the form opens Work Detail. */
  WorkForm: {workId: string; isNew: boolean};
  /** For new works, the form also assigns consecutive inventory numbers. */
  SharedFields: {workIds: string[]; isNew: boolean};
}
