export type RandomGenerator = {
  createUuid(): string;
  /** Returns a cryptographically random unsigned 32-bit integer. */
  createUint32(): number;
};
