import { findUnusedAvatarColorIndex, getInitials } from "./drivers";

test.each([
  ["Léa", "L"],
  ["Léa Anne Martin", "LM"],
  ["jean-luc d'Arc", "JD"],
  ["Øyvind", "Ø"],
  ["李明", "李"],
  ["E\u0301mile", "É"],
  ["🚗 Tom Martin", "TM"],
  ["👩‍🎓Zoé", "Z"],
  ["1️⃣ Tom", "T"],
  ["🚗", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test("a new driver takes the colour of a deleted one", () => {
  expect(findUnusedAvatarColorIndex([{ avatarColorIndex: 0 }, { avatarColorIndex: 2 }])).toBe(1);
});
