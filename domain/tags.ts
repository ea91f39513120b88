import type { Tag, Trip } from "./schemas";

export function foldTagName(name: string): string {
  return name.normalize("NFC").toLowerCase();
}

/** Tag names are unique ignoring case, so at most one tag matches. */
export function findTagByName(tags: Tag[], name: string): Tag | undefined {
  return tags.find((tag) => foldTagName(tag.name) === foldTagName(name));
}

export function listTripTags(trip: Trip, tags: Tag[]): Tag[] {
  return tags.filter((tag) => trip.tagIds.includes(tag.id));
}
