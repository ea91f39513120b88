import { getRandomValues, randomUUID } from "expo-crypto";

import type { RandomGenerator } from "../randomGenerator";

export const randomGenerator: RandomGenerator = {
  createUuid: () => randomUUID(),
  // Unlike getRandomBytes, this never falls back to Math.random in development.
  createUint32: () => getRandomValues(new Uint32Array(1))[0],
};
