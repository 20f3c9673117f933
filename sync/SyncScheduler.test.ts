import {createCollection} from '../catalog/collections/collections';
import {createTestDevice} from '../test/sync/createTestDevice';
import {MemorySyncStore} from '../test/sync/MemorySyncStore';
import {HttpStatusError} from './errors';
import {SyncScheduler} from './SyncScheduler';

let device;
let scheduler;
let sendRequest;

beforeEach(async () => {
  const store = new MemorySyncStore();
  sendRequest = jest.fn(handleRequest => handleRequest());
  device = await createTestDevice('direct', {
    store,
    sendRequest,
  });
  scheduler = new SyncScheduler(device.engine);
  jest.useFakeTimers();
});

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startAndAdvance(durationMs) {
  scheduler.start();
  await jest.advanceTimersByTimeAsync(durationMs);
}

it('sends pending records at launch', async () => {
  await createCollection(device, 'Coast');

  await startAndAdvance(0);

  expect(device.engine.status).toMatchObject({
    pendingCount: 0,
    lastSyncedAt: expect.any(String),
  });
});

it('sends an edit within a second', async () => {
  await startAndAdvance(5000);
  sendRequest.mockClear();

  await createCollection(device, 'Coast');
  await jest.advanceTimersByTimeAsync(1000);

  expect(sendRequest).toHaveBeenCalled();
  expect(device.engine.status.pendingCount).toBe(0);
});

it('makes one request a minute while nothing changes', async () => {
  await startAndAdvance(5000);
  sendRequest.mockClear();

  await jest.advanceTimersByTimeAsync(3 * 60_000);

  expect(sendRequest).toHaveBeenCalledTimes(3);
});

it('sends pending records on reconnection', async () => {
  device.setConnectionType('none');
  await createCollection(device, 'Coast');
  await startAndAdvance(600);

  device.setConnectionType('cellular');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.engine.status).toMatchObject({pendingCount: 0, problem: null});
});

it.each([
  [0, [0, 1000, 3000, 7000]],
  [1, [0, 2000, 6000, 14_000]],
])(
  'doubles the delay after each failure, with jitter %d',
  async (randomValue, expectedTimesMs) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    jest.setSystemTime(0);
    const timesMs = [];
    sendRequest.mockImplementation(async () => {
      timesMs.push(Date.now());
      throw new HttpStatusError(503);
    });

    await startAndAdvance(14_000);

    expect(timesMs).toEqual(expectedTimesMs);
  },
);

it('waits for Retry-After', async () => {
  sendRequest.mockRejectedValue(new HttpStatusError(429, 600_000));

  await startAndAdvance(600_000);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('makes no request after it is stopped', async () => {
  await startAndAdvance(5000);
  sendRequest.mockClear();

  scheduler.stop();
  await createCollection(device, 'Coast');
  await jest.advanceTimersByTimeAsync(600_000);

  expect(sendRequest).not.toHaveBeenCalled();
});
