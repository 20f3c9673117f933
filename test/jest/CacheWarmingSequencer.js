const Sequencer = require('@jest/test-sequencer').default;

/**
 * With a cold cache, each worker that loads the app transforms all of React Native.
 * This lets one flow test do that while the other workers run the domain tests.
 */
module.exports = class CacheWarmingSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const flowTests = sortedTests.filter(test => /test.flows/.test(test.path));
    const domainTests = sortedTests.filter(
      test => test.context.config.displayName.name === 'domain',
    );
    return [
      ...new Set([...flowTests.slice(0, 1), ...domainTests, ...sortedTests]),
    ];
  }
};
