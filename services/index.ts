import type { Clock } from "./clock";
import type { Geocoder } from "./geocoder";
import type { KeyValueStorage } from "./keyValueStorage";
import type { LocationTracker } from "./locationTracker";
import type { RandomGenerator } from "./randomGenerator";
import type { SystemSettings } from "./systemSettings";

/** The device capabilities that an entry point hands to the app. */
export type Services = {
  clock: Clock;
  geocoder: Geocoder;
  keyValueStorage: KeyValueStorage;
  locationTracker: LocationTracker;
  randomGenerator: RandomGenerator;
  systemSettings: SystemSettings;
};
