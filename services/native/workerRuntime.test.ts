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
