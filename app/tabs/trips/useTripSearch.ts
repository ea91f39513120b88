import { useDeferredValue, useMemo, useState } from "react";

import { useTripLog } from "@/context/StoresContext";
import { findById, toggleValue } from "@/domain/collections";
import type { Trip } from "@/domain/schemas";
import { buildSearchIndex, searchTrips, type TripFilter } from "@/domain/search";

export type TripSearch = TripFilter & {
  isFiltering: boolean;
  matches: Trip[];
  setQuery(query: string): void;
  toggleTag(tagId: string): void;
  clearTags(): void;
  clearFilter(): void;
  /** Builds the index ahead of the first keystroke. Launch does not build it. */
  prepareIndex(): void;
};

export function useTripSearch(trips: Trip[]): TripSearch {
  const tags = useTripLog((log) => log.tags);
  const [query, setQuery] = useState("");
  const [selectedTagIds, setSelectedTagIds] = useState<string[]>([]);
  const [isIndexRequested, setIsIndexRequested] = useState(false);

  // A selected tag can be deleted on another screen.
  const tagIds = useMemo(
    () => selectedTagIds.filter((id) => findById(tags, id)),
    [selectedTagIds, tags],
  );
  // The text field updates first, and the list follows.
  const deferredQuery = useDeferredValue(query);
  const isFiltering = deferredQuery.trim() !== "" || tagIds.length > 0;
  const needsIndex = isIndexRequested || isFiltering;

  const index = useMemo(
    () => (needsIndex ? buildSearchIndex(trips, tags) : []),
    [needsIndex, trips, tags],
  );
  const matches = useMemo(
    () => (isFiltering ? searchTrips(index, { query: deferredQuery, tagIds }) : trips),
    [isFiltering, index, deferredQuery, tagIds, trips],
  );

  return {
    query,
    tagIds,
    isFiltering,
    matches,
    setQuery,
    toggleTag: (tagId) => setSelectedTagIds(toggleValue(tagIds, tagId)),
    clearTags: () => setSelectedTagIds([]),
    clearFilter() {
      setQuery("");
      setSelectedTagIds([]);
    },
    prepareIndex: () => setIsIndexRequested(true),
  };
}
