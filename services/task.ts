export interface TaskProgress {
  completedCount: number;
  totalCount: number;
}

/** Lets the caller of a long operation follow and cancel it. */
export interface TaskControl {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its signal');
  }
}

/**
 * Reports progress, yields to the event loop so that the screen can draw and
 * receive a tap on Cancel, and then throws if the task was cancelled.
 */
export async function reportProgress(
  {signal, onProgress}: TaskControl,
  completedCount: number,
  totalCount: number,
): Promise<void> {
  onProgress?.({completedCount, totalCount});
  await new Promise(resolve => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new TaskCancelledError();
  }
}
