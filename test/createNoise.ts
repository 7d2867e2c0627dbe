const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a seeded source of normally distributed values with a mean of 0. */
export function createNoise(seed: number, standardDeviation: number): () => number {
  let state = seed;
  function drawUniform(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  // The first value is proportional to a small seed.
  drawUniform();
  // Box-Muller transform.
  return () =>
    standardDeviation *
    Math.sqrt(-2 * Math.log(drawUniform())) *
    Math.cos(2 * Math.PI * drawUniform());
}
