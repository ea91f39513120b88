import type { Driver, Scheme } from "./schemas";

export const SUGGESTED_GOAL_KM: Record<Scheme, number> = {
  accompanied: 3000,
  supervised: 1000,
  other: 1500,
};

/** Returns the lowest `avatarColorIndex` that none of `drivers` has. */
export function findUnusedAvatarColorIndex(drivers: Pick<Driver, "avatarColorIndex">[]): number {
  const usedIndexes = new Set(drivers.map((driver) => driver.avatarColorIndex));
  let index = 0;
  while (usedIndexes.has(index)) index += 1;
  return index;
}

const LETTER_WITH_MARKS = /\p{L}\p{M}*/u;

/** Splits `name` at white space and omits words without a letter, such as emoji. */
function splitNameWords(name: string): string[] {
  return name.split(/\s+/).filter((word) => LETTER_WITH_MARKS.test(word));
}

export function getFirstName(name: string): string {
  return splitNameWords(name)[0] ?? name;
}

/** Returns the first letter of the first and of the last word, or "" if `name` has no letter. */
export function getInitials(name: string): string {
  const words = splitNameWords(name.normalize("NFC"));
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords.map((word) => LETTER_WITH_MARKS.exec(word)?.[0].toUpperCase()).join("");
}
