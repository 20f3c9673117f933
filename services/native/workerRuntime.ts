import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import type {WorkerRuntime} from '../WorkerRuntime';

let runtime: WorkletRuntime | undefined;

/** One runtime on one thread, so tasks run in order. The first task creates it, which keeps it out of the launch. */
export const workerRuntime: WorkerRuntime = {
  async runTask(task, ...taskArguments) {
    runtime ??= createWorkletRuntime({name: 'worker'});
    return runOnRuntimeAsync(runtime, task, ...taskArguments);
  },
};
