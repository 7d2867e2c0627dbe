const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a uniformly distributed number between 0 and 1, both exclusive. */
export type Random = () => number;

/** Returns a Park-Miller generator. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns a seeded source of normally distributed values with a mean of 0. */
export function createNoise(seed: number, standardDeviation: number): () => number {
  const random = createRandom(seed);
  // The first value is discarded, because it is proportional to a small seed.
  random();
  // Box-Muller transform.
  return () =>
    standardDeviation * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}

export function pickItem<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)]!;
}
