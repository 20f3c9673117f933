export interface Random {
  getNumber(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: Item[]): Item;
}

/** A repeatable value from 0 to 1 for three integers. */
export function hashIntegers(x: number, y: number, seed: number): number {
  let hash =
    Math.imul(x, 374761393) +
    Math.imul(y, 668265263) +
    Math.imul(seed, 1442695041);
  hash = Math.imul(hash ^ (hash >>> 15), 2246822519);
  hash = Math.imul(hash ^ (hash >>> 13), 3266489917);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandom(seed: number): Random {
  let callCount = 0;
  const getFraction = () => hashIntegers(callCount++, 1, seed);
  return {
    getNumber: (minimum, maximum) =>
      minimum + getFraction() * (maximum - minimum),
    getBoolean: probability => getFraction() < probability,
    pickItem: items => items[Math.floor(getFraction() * items.length)],
  };
}

const NOISE_PERIOD = 64;

/** Returns value noise from −1 to 1 whose largest features are 1 unit wide. */
export function createNoise(
  random: Random,
  octaveCount: number,
): (x: number, y: number) => number {
  const values = Array.from({length: NOISE_PERIOD ** 2}, () =>
    random.getNumber(-1, 1),
  );
  const getValue = (column: number, row: number) =>
    values[(row * NOISE_PERIOD + column) & (values.length - 1)];

  function interpolateValue(x: number, y: number): number {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const fractionX = x - column;
    const top =
      getValue(column, row) * (1 - fractionX) +
      getValue(column + 1, row) * fractionX;
    const bottom =
      getValue(column, row + 1) * (1 - fractionX) +
      getValue(column + 1, row + 1) * fractionX;
    return top + (bottom - top) * (y - row);
  }

  return (x, y) => {
    let sum = 0;
    for (let octave = 0; octave < octaveCount; octave++) {
      const frequency = 1 << octave;
      sum += interpolateValue(x * frequency, y * frequency) / (octave + 1);
    }
    return sum / Math.sqrt(octaveCount);
  };
}
