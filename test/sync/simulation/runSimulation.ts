import initializeSqlJs from 'sql.js';
import {createCatalog} from '../../../catalog/Catalog';
import {openDatabase} from '../../../catalog/database/openDatabase';
import {createSqlJsConnection} from '../../../dev/services/createSqlJsConnection';
import {MemoryFileStorage} from '../../../dev/services/MemoryFileStorage';
import {HttpStatusError, NoResponseError} from '../../../sync/errors';
import {createTestClock} from '../../createTestCatalog';
import {createTestDevice, joinLibrary} from '../createTestDevice';
import {MemorySyncStore} from '../MemorySyncStore';
import {hashContents} from '../ProtocolClient';
import {findViolations} from './findViolations';
import {UserHistory, performUserAction} from './userActions';

const STEP_COUNT = 80;
const SETTLING_ROUND_COUNT = 6;
const CLOCK_START_TIMES = ['2027-01-02', '2027-01-01', '2027-01-03'];

function createRandom(seed) {
  let drawCount = 0;
  const createId = () => hashContents(`${seed}:${drawCount++}`).slice(0, 12);
  const getFraction = () => parseInt(createId(), 16) / 16 ** 12;
  return {
    createId,
    getInteger: limit => Math.floor(getFraction() * limit),
    hasOccurred: probability => getFraction() < probability,
    pickItem: items => items[Math.floor(getFraction() * items.length)],
  };
}

function ignoreRequestFailure(error) {
  if (!(error instanceof NoResponseError || error instanceof HttpStatusError)) {
    throw error;
  }
}

/**
 * Runs three devices through random edits, lost and delayed requests, restarts, a late join and
 * a server rollback, and then lets them synchronize undisturbed. Returns the broken invariants.
 * A seed always gives the same run.
 */
export async function runSimulation(seed) {
  const {Database} = await initializeSqlJs();
  const databases = CLOCK_START_TIMES.map(() => new Database());
  try {
    return await findViolations(
      await runDevices(seed, databases.map(createSqlJsConnection)),
    );
  } finally {
    databases.forEach(database => database.close());
  }
}

async function runDevices(seed, connections) {
  const random = createRandom(seed);
  const store = new MemorySyncStore(Infinity, random.createId);
  const history = new UserHistory();
  const devices = [];
  const joinedDevices = [];
  const busyDevices = new Set();
  const delayedRequests = [];
  let hasFaults = false;

  async function sendRequest(handleRequest) {
    if (hasFaults && random.hasOccurred(0.04)) {
      delayedRequests.push(handleRequest);
      throw new NoResponseError('The request was dropped or delayed');
    }
    const response = await handleRequest();
    if (hasFaults && random.hasOccurred(0.08)) {
      await runStep();
    }
    if (hasFaults && random.hasOccurred(0.04)) {
      throw new NoResponseError('The response was dropped');
    }
    return response;
  }

  async function runCycle(device) {
    busyDevices.add(device);
    try {
      device.settings.isEnabled = true;
      const {problem, recoveryKeyState} = device.engine.status;
      if (
        device !== devices[0] &&
        (problem === 'disconnected' || recoveryKeyState === null)
      ) {
        await joinLibrary(device, devices[0]);
      }
      await device.engine.runCycle();
    } catch (error) {
      ignoreRequestFailure(error);
    }
    busyDevices.delete(device);
  }

  /** Also runs between a request and its response, so edits and cycles overlap. */
  async function runStep() {
    const device = random.pickItem(devices);
    const isIdle = joinedDevices.includes(device) && !busyDevices.has(device);
    devices.forEach(({clock}) => clock.advance(60_000));
    if (!isIdle || random.hasOccurred(0.6)) {
      await performUserAction(device, history, random);
    } else if (random.hasOccurred(0.8)) {
      await runCycle(device);
    } else if (random.hasOccurred(0.5)) {
      await delayedRequests.pop()?.().catch(ignoreRequestFailure);
    } else {
      device.settings.isEnabled = random.hasOccurred(0.5);
      device.restartEngine();
      await device.engine.refreshStatus();
    }
  }

  for (const [index, connection] of connections.entries()) {
    const device = await createTestDevice('direct', {
      catalog: createCatalog({
        clock: createTestClock(CLOCK_START_TIMES[index]),
        createId: random.createId,
        database: await openDatabase(connection),
        files: new MemoryFileStorage(),
        imageProcessor: {renderCorrected: async path => [Buffer.from(path)]},
      }),
      store,
      sendRequest,
    });
    devices.push(device);
  }
  joinedDevices.push(devices[0], devices[1]);
  await runCycle(devices[0]);

  hasFaults = true;
  const joinStep = random.getInteger(STEP_COUNT);
  const rollbackStep = random.getInteger(STEP_COUNT);
  const backupStep = random.getInteger(rollbackStep);
  let restoreBackup;
  for (let step = 0; step < STEP_COUNT; step++) {
    if (step === joinStep) {
      joinedDevices.push(devices[2]);
    }
    if (step === backupStep) {
      restoreBackup = store.createBackup();
    }
    if (step === rollbackStep) {
      restoreBackup();
    }
    await runStep();
  }

  hasFaults = false;
  for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
    for (const device of devices) {
      await runCycle(device);
    }
  }
  return {devices, history};
}
