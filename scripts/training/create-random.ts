const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns an integer from 0 to `limit` - 1. */
export type GetRandomInteger = (limit: number) => number;

/** A Lehmer generator with a fixed seed, so that training is reproducible. */
export function createRandom(): GetRandomInteger {
  let state = 1;
  return (limit) => {
    state = (state * MULTIPLIER) % MODULUS;
    return state % limit;
  };
}
