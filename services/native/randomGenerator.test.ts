import { randomGenerator } from "./randomGenerator";

jest.mock("expo-crypto", () => ({ getRandomValues: (array) => array.fill(0xffff_ffff) }));

test("takes all 32 bits from the cryptographic generator", () => {
  expect(randomGenerator.createUint32()).toBe(4_294_967_295);
});
