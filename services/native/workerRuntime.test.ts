jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(({name}) => ({name, runtimeId: 3})),
  runOnRuntimeAsync: async (_runtime, task, ...taskArguments) =>
    task(...taskArguments),
}));

let createWorkletRuntime;
let workerRuntime;

beforeEach(() => {
  jest.resetModules();
  ({createWorkletRuntime} = require('react-native-worklets'));
  ({workerRuntime} = require('./workerRuntime'));
});

it('creates no runtime before the first task', () => {
  expect(createWorkletRuntime).not.toHaveBeenCalled();
});

it('runs all tasks on one runtime', async () => {
  await workerRuntime.runTask(Math.max, 1, 2);
  await workerRuntime.runTask(Math.min, 1, 2);

  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});

it("resolves with the task's result", async () => {
  expect(await workerRuntime.runTask(Math.max, 1, 2)).toBe(2);
});

it("rejects with the task's error", async () => {
  await expect(workerRuntime.runTask(JSON.parse, '{')).rejects.toThrow('JSON');
});

describe('in the background', () => {
  let AppState;
  let Platform;
  let appStateListeners;

  function setAppState(state) {
    AppState.currentState = state;
    [...appStateListeners].forEach(listener => listener(state));
  }

  function switchAppAndReturn() {
    setAppState('background');
    setAppState('active');
  }

  beforeEach(() => {
    ({AppState, Platform} = require('react-native'));
    Platform.OS = 'ios';
    appStateListeners = new Set();
    AppState.addEventListener.mockImplementation((_eventName, listener) => {
      appStateListeners.add(listener);
      return {remove: () => appStateListeners.delete(listener)};
    });
  });

  it('on iOS, starts a task only after the app returns', async () => {
    setAppState('background');

    const result = workerRuntime.runTask(() => AppState.currentState);
    setTimeout(() => setAppState('active'), 0);

    expect(await result).toBe('active');
  });

  it('on iOS, discards the result of an interrupted task', async () => {
    const task = jest.fn(() => 'complete');
    task.mockImplementationOnce(() => {
      switchAppAndReturn();
      return 'corrupt';
    });

    expect(await workerRuntime.runTask(task)).toBe('complete');
  });

  it('on iOS, discards the error of an interrupted task', async () => {
    const task = jest.fn(() => 'complete');
    task.mockImplementationOnce(() => {
      switchAppAndReturn();
      throw new Error('The GPU did not render the tile at (0, 0)');
    });

    expect(await workerRuntime.runTask(task)).toBe('complete');
  });

  it('on iOS, does not repeat a task while the app is only inactive', async () => {
    const task = jest.fn(() => setAppState('inactive'));

    await workerRuntime.runTask(task);

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('on Android, runs a task at once', async () => {
    Platform.OS = 'android';
    setAppState('background');

    expect(await workerRuntime.runTask(Math.max, 1, 2)).toBe(2);
  });
});
