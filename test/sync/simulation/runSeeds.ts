import {runSimulation} from './runSimulation';

async function runSeeds(seedCount) {
  let failureCount = 0;
  for (let seed = 0; seed < seedCount; seed++) {
    const violations = await runSimulation(seed).catch(error => [error]);
    if (violations.length > 0) {
      failureCount += 1;
      console.error(`Seed ${seed}:`, violations);
    }
  }
  console.log(`${failureCount} of ${seedCount} seeds failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

runSeeds(Number(process.argv[2] ?? 1000));
