import {findViolations} from './findViolations';
import {runSimulation} from './runSimulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 3);

it.each(Array.from({length: SEED_COUNT}, (_, seed) => seed))(
  'converges without losing an edit or a photo for seed %d',
  async seed => {
    const simulation = await runSimulation(seed);

    expect(await findViolations(simulation)).toEqual([]);
  },
);
