import {createSessionStatus, updateSessionStatus} from './sessionStatus';

const NORMAL = {
  platform: 'ios',
  state: 'normal',
  reason: 'none',
  lightIntensity: 1000,
};
const LOST = {...NORMAL, state: 'limited'};
const FAST = {...LOST, reason: 'excessiveMotion'};
const FEATURELESS = {...LOST, reason: 'insufficientFeatures'};
const INTERVAL_MS = 100;

/** Each phase is `[durationMs, sample, hasWall = true]`. Returns the status after every sample. */
function runSession(phases) {
  const statuses = [createSessionStatus(0)];
  for (const [durationMs, sample, hasWall = true] of phases) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += INTERVAL_MS) {
      const timeMs = statuses.length * INTERVAL_MS;
      statuses.push(
        updateSessionStatus(statuses.at(-1), sample, hasWall, timeMs),
      );
    }
  }
  return statuses;
}

function listBanners(phases) {
  return runSession(phases)
    .map(status => status.banner)
    .filter((banner, index, banners) => banner !== banners[index - 1]);
}

describe('banner', () => {
  it('shows an issue that lasts, and then clears it', () => {
    const banners = listBanners([
      [4000, NORMAL],
      [1000, FAST],
      [3000, NORMAL],
    ]);

    expect(banners).toEqual(['mapping', null, 'movingTooFast', null]);
  });

  it('ignores an issue that lasts under 500 ms', () => {
    const banners = listBanners([
      [4000, NORMAL],
      [400, FAST],
      [3000, NORMAL],
    ]);

    expect(banners).toEqual(['mapping', null]);
  });

  it('stays for 1500 ms after a short issue', () => {
    const statuses = runSession([
      [4000, NORMAL],
      [600, FAST],
      [3000, NORMAL],
    ]);

    const shownCount = statuses.filter(
      status => status.banner === 'movingTooFast',
    ).length;
    expect(shownCount * INTERVAL_MS).toBe(1500);
  });

  it('shows one of two issues that alternate quickly', () => {
    const alternation = Array(20)
      .fill([
        [200, FAST],
        [200, FEATURELESS],
      ])
      .flat();

    const banners = listBanners([[4000, NORMAL], ...alternation]);

    expect(banners).toEqual(['mapping', null, 'movingTooFast']);
  });
});

describe('wall search', () => {
  it('times out after 10 s without a wall', () => {
    const statuses = runSession([[10_000, NORMAL, false]]);

    expect(statuses.at(-1).hasSearchTimedOut).toBe(true);
  });

  it.each([
    ['9.9 s without a wall', [[9900, NORMAL, false]]],
    [
      'a late wall',
      [
        [12_000, NORMAL, false],
        [100, NORMAL],
      ],
    ],
    [
      'a briefly lost wall',
      [
        [12_000, NORMAL],
        [500, NORMAL, false],
      ],
    ],
  ])('reports no timeout after %s', (_name, phases) => {
    expect(runSession(phases).at(-1).hasSearchTimedOut).toBe(false);
  });
});

describe('interruption', () => {
  it('begins when tracking is lost without a reason for 3 s', () => {
    const statuses = runSession([
      [100, NORMAL],
      [3100, LOST],
    ]);

    expect(statuses.at(-1).isInterrupted).toBe(true);
  });

  it.each([
    ['a slow start', [[9000, LOST]]],
    [
      'a short loss',
      [
        [100, NORMAL],
        [2000, LOST],
      ],
    ],
    [
      'a loss with a reason',
      [
        [100, NORMAL],
        [9000, FEATURELESS],
      ],
    ],
    [
      'recovery',
      [
        [100, NORMAL],
        [9000, LOST],
        [100, NORMAL],
      ],
    ],
  ])('is not reported after %s', (_name, phases) => {
    expect(runSession(phases).at(-1).isInterrupted).toBe(false);
  });
});
