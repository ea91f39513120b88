import { randomUUID } from "expo-crypto";

import type { RandomGenerator } from "../randomGenerator";

export const randomGenerator: RandomGenerator = { createUuid: () => randomUUID() };
