import { z } from "zod";

import { formatInteger } from "@/utils/formatNumber";

export const KM_SUFFIX = /(kms?|kilomet(re|er)s?)\.?$/i;

/** Accepts text of at most `maxLength` characters after trimming and Unicode composition. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize("NFC")
    .max(maxLength, `Use ${formatInteger(maxLength)} characters or fewer.`);
}

/** Reports `message` for the field from inside a zod transform. */
export function rejectField(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: "custom", message });
  return z.NEVER;
}
