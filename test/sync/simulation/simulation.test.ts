import {runSimulation} from './runSimulation';

// In seed 10, a purged work comes back after the rollback has lost one of its photos.
it.each([0, 1, 10])(
  'converges without losing an edit or a photo for seed %d',
  async seed => {
    expect(await runSimulation(seed)).toEqual([]);
  },
);
