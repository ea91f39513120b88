import { z } from "zod";

import { driverFormSchema } from "@/domain/forms/driverForm";

import { type Generation, readValue, removeValues, writeValue } from "./generation";
import { DRIVER_DRAFT_KEY } from "./keys";

const draftSchema = z.object({
  /** Absent for a new driver. */
  driverId: z.string().optional(),
  /** The text as typed, which need not be valid. */
  values: driverFormSchema.extend({ name: z.string(), goalKm: z.string() }),
});

export type DriverFormDraft = z.infer<typeof draftSchema>;

export function readDriverFormDraft(generation: Generation): Promise<DriverFormDraft | null> {
  return readValue(generation, DRIVER_DRAFT_KEY, draftSchema.nullable());
}

export function writeDriverFormDraft(
  generation: Generation,
  draft: DriverFormDraft,
): Promise<void> {
  return writeValue(generation, DRIVER_DRAFT_KEY, draft);
}

export function removeDriverFormDraft(generation: Generation): Promise<void> {
  return removeValues(generation, [DRIVER_DRAFT_KEY]);
}
