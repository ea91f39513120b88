import { removeById, upsertById } from "@/domain/collections";
import { type Tag, tagSchema } from "@/domain/schemas";
import { findTagByName } from "@/domain/tags";

import { commitChange, updateTripLog } from "./commit";
import type { Stores } from "./state";

/** Resolves to the tag called `name`, ignoring case, and creates it if there is none. */
export function findOrCreateTag(stores: Stores, name: string): Promise<Tag> {
  return stores.database.runExclusive(async () => {
    const { tags } = stores.tripLog.getState();
    const existingTag = findTagByName(tags, name);
    if (existingTag) return existingTag;

    const tag = tagSchema.parse({ id: stores.services.randomGenerator.createUuid(), name });
    await commitChange(stores, { tags: [...tags, tag] });
    return tag;
  });
}

export function renameTag(stores: Stores, id: string, name: string): Promise<void> {
  return updateTripLog(stores, ({ tags }) => {
    if (findTagByName(removeById(tags, id), name))
      throw new Error(`Duplicate tag name: name=${name}`);
    return { tags: upsertById(tags, tagSchema.parse({ id, name })) };
  });
}

/** Deletes the tag. Its trips stay. */
export function deleteTag(stores: Stores, tagId: string): Promise<void> {
  return updateTripLog(stores, ({ tags }) => ({ tags: removeById(tags, tagId) }));
}
