import { z } from "zod";

import { formatCompactKm, formatInteger } from "@/utils/formatNumber";
import { parseNumber } from "@/utils/parseNumber";

import { roundToTenth } from "../distance";
import {
  MAX_DISTANCE_KM,
  MAX_DURATION_MIN,
  MAX_NOTES_LENGTH,
  MAX_PLACE_LENGTH,
  MIN_DISTANCE_KM,
  tripSchema,
} from "../schemas";
import type { TripDraft } from "../trips";
import { createTextSchema, KM_SUFFIX, rejectField } from "./fields";
import { tagNameSchema } from "./tagForm";

const MINUTES_SUFFIX = /(m|mins?|minutes?)\.?$/i;
const HOURS_AND_MINUTES = /^(\d{1,2})\s*[h:]\s*([0-5]\d)?\s*(?:min)?$/i;

const distanceSchema = z.string().transform((text, context) => {
  const parsed = parseNumber(text, KM_SUFFIX);
  if (parsed.kind === "invalid") return rejectField(context, "Enter the distance, such as 12.5.");
  if (parsed.kind === "ambiguous") {
    const decimalKm = roundToTenth(parsed.decimalValue);
    return rejectField(
      context,
      `“${text.trim()}” can be read two ways. Type ${parsed.groupedValue} or ${decimalKm}.`,
    );
  }
  const distanceKm = roundToTenth(parsed.value);
  if (distanceKm < MIN_DISTANCE_KM || distanceKm > MAX_DISTANCE_KM) {
    return rejectField(
      context,
      `Enter a distance from ${MIN_DISTANCE_KM} to ${formatCompactKm(MAX_DISTANCE_KM)}.`,
    );
  }
  return distanceKm;
});

/** Parses "45", "45 min", "1:30" or "1 h 30". Returns 0 for empty text and NaN for other text. */
function parseDurationMin(text: string): number {
  if (text === "") return 0;
  const match = HOURS_AND_MINUTES.exec(text);
  if (match) return Number(match[1]) * 60 + Number(match[2] ?? 0);
  const parsed = parseNumber(text, MINUTES_SUFFIX);
  if (parsed.kind === "invalid") return NaN;
  return parsed.kind === "ambiguous" ? parsed.groupedValue : parsed.value;
}

const durationSchema = z
  .string()
  .trim()
  .transform(parseDurationMin)
  .refine(
    (durationMin) => Number.isInteger(durationMin) && durationMin <= MAX_DURATION_MIN,
    `Enter whole minutes from 0 to ${formatInteger(MAX_DURATION_MIN)}.`,
  );

const tripFormSchema = tripSchema.omit({ updatedAt: true }).extend({
  fromLabel: createTextSchema(MAX_PLACE_LENGTH),
  toLabel: createTextSchema(MAX_PLACE_LENGTH),
  distanceKm: distanceSchema,
  durationMin: durationSchema,
  startAt: z.date(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  /** Text in the new-tag field. Saving adds it as a tag. */
  newTagName: tagNameSchema,
});

export type TripFormInput = z.input<typeof tripFormSchema>;
export type TripFormOutput = z.output<typeof tripFormSchema>;

export function createTripFormSchema(getTimeMs: () => number): typeof tripFormSchema {
  return tripFormSchema.extend({
    startAt: z
      .date()
      .refine((startAt) => startAt.getTime() <= getTimeMs(), "A trip cannot start in the future."),
  });
}

export function buildTripFormInput(draft: TripDraft): TripFormInput {
  return {
    ...draft,
    distanceKm: draft.distanceKm > 0 ? String(draft.distanceKm) : "",
    durationMin: draft.durationMin > 0 ? String(draft.durationMin) : "",
    startAt: new Date(draft.startAt),
    newTagName: "",
  };
}
