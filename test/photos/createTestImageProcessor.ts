import {MemoryFileStorage} from '../../dev/services/MemoryFileStorage';
import {createImageProcessor} from '../../imaging/createImageProcessor';
import {createIsolatedRuntime} from '../worklets/createIsolatedRuntime';

const workerRuntime = createIsolatedRuntime();

/** Returns the real image processor, with its worklets isolated as on a phone. */
export function createTestImageProcessor(files = new MemoryFileStorage()) {
  return {files, imageProcessor: createImageProcessor({files, workerRuntime})};
}
