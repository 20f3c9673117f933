import {Platform} from 'react-native';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import type {WorkerRuntime} from '../WorkerRuntime';
import {runInForeground} from './runInForeground';

let runtime: WorkletRuntime | undefined;

const runOnWorker: WorkerRuntime['runTask'] = async (
  task,
  ...taskArguments
) => {
  runtime ??= createWorkletRuntime({name: 'worker'});
  return runOnRuntimeAsync(runtime, task, ...taskArguments);
};

/** One runtime on one thread, so tasks run in order. The first task creates it, which keeps it out of the launch. */
export const workerRuntime: WorkerRuntime = {
  runTask(task, ...taskArguments) {
    // iOS drops GPU commands in the background and Skia reports no error, so a tile could keep the previous tile's pixels.
    return Platform.OS === 'ios'
      ? runInForeground(() => runOnWorker(task, ...taskArguments))
      : runOnWorker(task, ...taskArguments);
  },
};
