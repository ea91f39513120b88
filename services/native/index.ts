import type { Services } from "..";
import type { PlatformViews } from "../platformViews";
import { clock } from "./clock";
import { DateTimePicker } from "./DateTimePicker";
import { deviceInfo } from "./deviceInfo";
import { fileTransfer } from "./fileTransfer";
import { geocoder } from "./geocoder";
import { imageEditor } from "./imageEditor";
import { keyValueStorage } from "./keyValueStorage";
import { locationTracker } from "./locationTracker";
import { networkMonitor } from "./networkMonitor";
import { photoPicker } from "./photoPicker";
import { photoStorage } from "./photoStorage";
import { randomGenerator } from "./randomGenerator";
import { hasMapsApiKey, RouteMap } from "./RouteMap";
import { systemSettings } from "./systemSettings";
import { tcpListener } from "./tcpListener";

export const nativeServices: Services = {
  clock,
  deviceInfo,
  fileTransfer,
  geocoder,
  imageEditor,
  keyValueStorage,
  locationTracker,
  networkMonitor,
  photoPicker,
  photoStorage,
  randomGenerator,
  systemSettings,
  tcpListener,
};

export const nativeViews: PlatformViews = {
  DateTimePicker,
  RouteMap: hasMapsApiKey() ? RouteMap : null,
};
