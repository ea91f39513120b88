import type { Clock } from "./clock";
import type { DeviceInfo } from "./deviceInfo";
import type { FileTransfer } from "./fileTransfer";
import type { Geocoder } from "./geocoder";
import type { ImageEditor } from "./imageEditor";
import type { KeyValueStorage } from "./keyValueStorage";
import type { LocationTracker } from "./locationTracker";
import type { NetworkMonitor } from "./networkMonitor";
import type { PhotoPicker } from "./photoPicker";
import type { PhotoStorage } from "./photoStorage";
import type { RandomGenerator } from "./randomGenerator";
import type { SystemSettings } from "./systemSettings";
import type { TcpListener } from "./tcpListener";

/** The device capabilities that an entry point hands to the app. */
export type Services = {
  clock: Clock;
  deviceInfo: DeviceInfo;
  fileTransfer: FileTransfer;
  geocoder: Geocoder;
  imageEditor: ImageEditor;
  keyValueStorage: KeyValueStorage;
  locationTracker: LocationTracker;
  networkMonitor: NetworkMonitor;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  randomGenerator: RandomGenerator;
  systemSettings: SystemSettings;
  tcpListener: TcpListener;
};
