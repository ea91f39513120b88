export type RandomGenerator = {
  createUuid(): string;
};
