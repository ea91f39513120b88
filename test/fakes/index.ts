import type { Services } from "@/services";

import { FakeClock } from "./clock";
import { FakeDeviceInfo } from "./deviceInfo";
import { FakeFileTransfer } from "./fileTransfer";
import { FakeGeocoder } from "./geocoder";
import { FakeImageEditor } from "./imageEditor";
import { FakeKeyValueStorage } from "./keyValueStorage";
import { FakeLocationTracker } from "./locationTracker";
import { FakeNetworkMonitor } from "./networkMonitor";
import { FakePhotoPicker } from "./photoPicker";
import { FakePhotoStorage } from "./photoStorage";
import { FakeRandomGenerator } from "./randomGenerator";
import { FakeSystemSettings } from "./systemSettings";
import { FakeTcpListener } from "./tcpListener";

/** One simulated device. It imports no React Native module, so it also runs in plain Node. */
export class FakeServices implements Services {
  readonly clock = new FakeClock();
  readonly geocoder = new FakeGeocoder();
  readonly keyValueStorage = new FakeKeyValueStorage();
  readonly locationTracker = new FakeLocationTracker();
  readonly photoPicker = new FakePhotoPicker();
  readonly photoStorage = new FakePhotoStorage();
  readonly imageEditor = new FakeImageEditor(this.photoStorage);
  readonly networkMonitor = new FakeNetworkMonitor();
  readonly fileTransfer = new FakeFileTransfer();
  readonly deviceInfo = new FakeDeviceInfo();
  readonly tcpListener = new FakeTcpListener();
  readonly randomGenerator = new FakeRandomGenerator();
  readonly systemSettings = new FakeSystemSettings();
}
