import type { RandomGenerator } from "@/services/randomGenerator";

const PIN_LENGTH = 6;
const PIN_COUNT = 10 ** PIN_LENGTH;
/** Values from this multiple of PIN_COUNT upwards would make the lowest PINs more likely. */
const UNBIASED_LIMIT = 2 ** 32 - (2 ** 32 % PIN_COUNT);

export function generatePin(randomGenerator: RandomGenerator): string {
  let value = randomGenerator.createUint32();
  while (value >= UNBIASED_LIMIT) value = randomGenerator.createUint32();
  return String(value % PIN_COUNT).padStart(PIN_LENGTH, "0");
}
