import type { Settings } from "@/domain/schemas";

import { updateTripLog } from "./commit";
import type { Stores } from "./state";

export function updateSettings(stores: Stores, change: Partial<Settings>): Promise<void> {
  return updateTripLog(stores, ({ settings }) => ({ settings: { ...settings, ...change } }));
}
