import { z } from "zod";

import { MAX_TAG_LENGTH, type Tag } from "../schemas";
import { findTagByName } from "../tags";
import { createTextSchema } from "./fields";

export const tagNameSchema = createTextSchema(MAX_TAG_LENGTH);

export function createTagFormSchema(otherTags: Tag[]): z.ZodObject<{ name: z.ZodString }> {
  return z.object({
    name: tagNameSchema
      .min(1, "Enter a name for the tag.")
      .refine((name) => !findTagByName(otherTags, name), "You already have a tag with this name."),
  });
}
