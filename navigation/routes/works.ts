import type {PhotoGroup} from '../../catalog/works/workDetails';

export interface WorksRouteParams {
  WorkDetail: {workId: string};
  /** For a new work, closing the form opens Work Detail. */
  WorkForm: {workId: string; isNew: boolean};
  /** For new works, the form also assigns consecutive inventory numbers. */
  SharedFields: {workIds: string[]; isNew: boolean};
  /** Opens at `stageId`, and swipes through the other photos of its group. */
  PhotoViewer: {workId: string; group: PhotoGroup; stageId: string};
  /** Compares the newest stage with `stageId`, or else with the oldest. */
  CompareStages: {workId: string; stageId?: string};
}
