import type {CaptureServices} from '../../groups/capture';

export const captureServices: CaptureServices = {};
