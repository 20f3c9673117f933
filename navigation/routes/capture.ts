import type {CaptureTarget} from '../../catalog/captures/pendingCaptures';

export interface CaptureRouteParams {
  Capture: {target: CaptureTarget};
}
