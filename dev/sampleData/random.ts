const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a seeded Lehmer generator of numbers from 0 to 1, so that sample data is repeatable. */
export function createRandom(seed: number): () => number {
  let state = ((seed + 1) * 7_919_137) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
