import type {WorkerRuntime} from '../../services/WorkerRuntime';

/** Runs each task on the calling thread, after a pause in which the screen can draw. */
export const inlineWorkerRuntime: WorkerRuntime = {
  async runTask(task, ...taskArguments) {
    await new Promise(resolve => setTimeout(resolve, 0));
    return task(...taskArguments);
  },
};
