import { z } from "zod";

import { THEME_IDS } from "@/domain/schemas";

/** The query parameters that select sample data and faults. Any of them can be combined. */
export const SCENARIO_SCHEMAS = {
  data: z.enum(["sample", "driver", "single", "extreme", "large"]),
  theme: z.enum(THEME_IDS),
  location: z.enum(["denied", "blocked", "approximate", "servicesOff"]),
  gps: z.enum(["fast", "none"]),
  camera: z.enum(["denied", "blocked", "none"]),
  network: z.enum(["offline", "noPorts"]),
  map: z.enum(["noKey", "timeout"]),
  storage: z.enum(["full", "unreadable"]),
};

export const options = z
  .object(SCENARIO_SCHEMAS)
  .partial()
  .parse(Object.fromEntries(new URLSearchParams(window.location.search)));
