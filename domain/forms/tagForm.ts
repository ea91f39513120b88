import { MAX_TAG_LENGTH } from "../schemas";
import { createTextSchema } from "./fields";

export const tagNameSchema = createTextSchema(MAX_TAG_LENGTH);
