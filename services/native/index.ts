import type { Services } from "..";
import type { PlatformViews } from "../platformViews";
import { clock } from "./clock";
import { DateTimePicker } from "./DateTimePicker";
import { geocoder } from "./geocoder";
import { keyValueStorage } from "./keyValueStorage";
import { locationTracker } from "./locationTracker";
import { randomGenerator } from "./randomGenerator";
import { systemSettings } from "./systemSettings";

export const nativeServices: Services = {
  clock,
  geocoder,
  keyValueStorage,
  locationTracker,
  randomGenerator,
  systemSettings,
};

export const nativeViews: PlatformViews = { DateTimePicker };
