import { z } from "zod";

import { formatInteger } from "@/utils/formatNumber";
import { parseNumber } from "@/utils/parseNumber";

import { SUGGESTED_GOAL_KM } from "../drivers";
import { type Driver, MAX_GOAL_KM, MAX_NAME_LENGTH, SCHEMES } from "../schemas";
import { createTextSchema, KM_SUFFIX, rejectField } from "./fields";

const GOAL_RANGE_MESSAGE = `Enter a goal from 1 to ${formatInteger(MAX_GOAL_KM)} km.`;

const goalSchema = z.string().transform((text, context) => {
  const parsed = parseNumber(text, KM_SUFFIX);
  if (parsed.kind === "invalid") return rejectField(context, GOAL_RANGE_MESSAGE);
  // A goal is an integer, so "3.000" and "3,000" can only mean 3000.
  const goalKm = parsed.kind === "ambiguous" ? parsed.groupedValue : parsed.value;
  if (goalKm < 1 || goalKm > MAX_GOAL_KM) return rejectField(context, GOAL_RANGE_MESSAGE);
  if (!Number.isInteger(goalKm)) return rejectField(context, "Enter the goal in whole kilometres.");
  return goalKm;
});

export const driverFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter the driver’s name."),
  scheme: z.enum(SCHEMES),
  goalKm: goalSchema,
  /** While false, a change of scheme replaces the goal with the scheme's suggestion. */
  isGoalTyped: z.boolean(),
});

export type DriverFormInput = z.input<typeof driverFormSchema>;
export type DriverFormOutput = z.output<typeof driverFormSchema>;

/** Returns the initial field values for `driver`, or for a new driver if it is undefined. */
export function buildDriverFormInput(driver: Driver | undefined): DriverFormInput {
  const scheme = driver?.scheme ?? "accompanied";
  const goalKm = driver?.goalKm ?? SUGGESTED_GOAL_KM[scheme];
  return {
    name: driver?.name ?? "",
    scheme,
    goalKm: formatInteger(goalKm),
    isGoalTyped: goalKm !== SUGGESTED_GOAL_KM[scheme],
  };
}
