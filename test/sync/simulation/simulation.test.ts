import {runSimulation} from './runSimulation';

// In seeds 10 and 266, the rollback loses a photo that a pending record refers to.
it.each([0, 10, 266])(
  'converges without losing an edit or a photo for seed %d',
  async seed => {
    expect(await runSimulation(seed)).toEqual([]);
  },
);
