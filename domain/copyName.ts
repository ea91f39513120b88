import { truncateText } from "@/utils/truncateText";

import { MAX_NAME_LENGTH } from "./schemas";

const COPY_SUFFIX = " (copy)";

/** Returns the name for a duplicate of the driver or vehicle called `name`. */
export function buildCopyName(name: string): string {
  return truncateText(name, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}
