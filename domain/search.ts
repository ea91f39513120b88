import type { Tag, Trip } from "./schemas";
import { listTripTags } from "./tags";

export type TripFilter = { query: string; tagIds: string[] };

type SearchIndex = { trip: Trip; text: string }[];

/** The letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  œ: "oe",
  æ: "ae",
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i",
};

const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[’‘ʼ´`]/g;

function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_ACCENTS, "")
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** Normalizes the text of every trip once, so that a keystroke only compares substrings. */
export function buildSearchIndex(trips: Trip[], tags: Tag[]): SearchIndex {
  return trips.map((trip) => {
    const tagNames = listTripTags(trip, tags).map((tag) => tag.name);
    return {
      trip,
      text: normalizeText([trip.fromLabel, trip.toLabel, trip.notes, ...tagNames].join(" ")),
    };
  });
}

/** Returns the trips that contain every word of `query` and have every tag of `tagIds`. */
export function searchTrips(index: SearchIndex, { query, tagIds }: TripFilter): Trip[] {
  let matches = index;
  for (const tagId of tagIds) {
    matches = matches.filter(({ trip }) => trip.tagIds.includes(tagId));
  }
  for (const word of normalizeText(query).split(/\s+/)) {
    matches = matches.filter(({ text }) => text.includes(word));
  }
  return matches.map(({ trip }) => trip);
}
