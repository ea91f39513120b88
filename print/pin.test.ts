import { generatePin } from "./pin";

test.each([
  ["keeps leading zeros", [3_000_042], "000042"],
  ["accepts the highest unbiased value", [4_293_999_999], "999999"],
  ["discards a value that would bias the result", [4_294_000_000, 123_456], "123456"],
])("%s", (_, values, expected) => {
  expect(generatePin({ createUint32: () => values.shift() })).toBe(expected);
});
