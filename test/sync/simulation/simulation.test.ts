import {runSimulation} from './runSimulation';

// In seeds 10 and 266, the rollback loses a photo that a pending record refers to.
// In seed 642, one edit loses a conflict both before and after the rollback.
// In seed 803, the rollback loses a thumbnail but not its raw file.
it.each([10, 266, 642, 803])(
  'converges without losing an edit or a photo for seed %d',
  async seed => {
    expect(await runSimulation(seed)).toEqual([]);
  },
);
