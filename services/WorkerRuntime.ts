/** Runs long computations away from the JavaScript and UI threads. */
export interface WorkerRuntime {
  /**
   * Runs `task` in another JavaScript runtime. It and every function that it calls
   * need the `'worklet'` directive. Arguments and the result are copied.
   * A task can run more than once, so it must have no side effects.
   */
  runTask<Arguments extends unknown[], Result>(
    task: (...taskArguments: Arguments) => Result,
    ...taskArguments: Arguments
  ): Promise<Result>;
}
