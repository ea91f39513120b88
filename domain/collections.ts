type Identified = { id: string };

export function findById<T extends Identified>(
  items: T[],
  id: string | null | undefined,
): T | undefined {
  return items.find((item) => item.id === id);
}

export function removeById<T extends Identified>(items: T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}

/** Replaces the item that has the id of `newItem`, or appends `newItem`. */
export function upsertById<T extends Identified>(items: T[], newItem: T): T[] {
  if (!findById(items, newItem.id)) return [...items, newItem];
  return items.map((item) => (item.id === newItem.id ? newItem : item));
}

export function collectIds(items: Identified[]): Set<string> {
  return new Set(items.map((item) => item.id));
}

/** The key type includes null, so that an optional reference can be looked up directly. */
export function indexById<T extends Identified>(items: T[]): Map<string | null, T> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Removes `value` if `values` contains it, and appends it otherwise. */
export function toggleValue<T>(values: T[], value: T): T[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function appendUnique<T>(values: T[], value: T): T[] {
  return values.includes(value) ? values : [...values, value];
}
