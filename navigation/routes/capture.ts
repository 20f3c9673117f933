import type {CaptureTarget} from '../../catalog/captures/pendingCaptures';

export interface CaptureRouteParams {
  /** `batchId` continues a batch that is under review. */
  Capture: {target: CaptureTarget; batchId?: string};
}
