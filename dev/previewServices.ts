import type { Services } from "@/services";
import { clock } from "@/services/native/clock";
import { imageEditor } from "@/services/native/imageEditor";
import { keyValueStorage } from "@/services/native/keyValueStorage";
import { randomGenerator } from "@/services/native/randomGenerator";
import type { PlatformViews } from "@/services/platformViews";
import { FakeKeyValueStorage } from "@/test/fakes/keyValueStorage";
import { FakeSystemSettings } from "@/test/fakes/systemSettings";
import { seedStorage } from "@/test/stores";

import { options } from "./options";
import { buildDataSet } from "./sampleData/dataSets";
import { drawPortrait, PORTRAIT_PHOTO_URI } from "./sampleData/portrait";
import { BrowserDateTimePicker } from "./standIns/BrowserDateTimePicker";
import { browserDeviceInfo } from "./standIns/browserDeviceInfo";
import { browserFileTransfer } from "./standIns/browserFileTransfer";
import { browserNetworkMonitor } from "./standIns/browserNetworkMonitor";
import { browserPhotoPicker } from "./standIns/browserPhotoPicker";
import { createBrowserPhotoStorage } from "./standIns/browserPhotoStorage";
import { PreviewRouteMap } from "./standIns/PreviewRouteMap";
import { sampleGeocoder } from "./standIns/sampleGeocoder";
import { SimulatedLocationTracker } from "./standIns/SimulatedLocationTracker";
import { WindowTcpListener } from "./standIns/WindowTcpListener";

export const previewViews: PlatformViews = {
  DateTimePicker: BrowserDateTimePicker,
  RouteMap: options.map === "noKey" ? null : PreviewRouteMap,
};

/** Sample data and storage faults use memory, so they never replace the data in localStorage. */
export async function createPreviewServices(): Promise<Services> {
  const memoryStorage = new FakeKeyValueStorage();
  const isInMemory = options.data !== undefined || options.storage !== undefined;
  const services: Services = {
    clock,
    deviceInfo: browserDeviceInfo,
    fileTransfer: browserFileTransfer,
    geocoder: sampleGeocoder,
    imageEditor,
    keyValueStorage: isInMemory ? memoryStorage : keyValueStorage,
    locationTracker: new SimulatedLocationTracker(),
    networkMonitor: browserNetworkMonitor,
    photoPicker: browserPhotoPicker,
    photoStorage: await createBrowserPhotoStorage(!isInMemory),
    randomGenerator,
    systemSettings: new FakeSystemSettings(),
    tcpListener: new WindowTcpListener(),
  };

  if (options.data) {
    const dataSet = buildDataSet(options.data, clock.getTimeMs());
    const settings = { ...dataSet.settings, themeId: options.theme ?? "lagoon" };
    await services.photoStorage.copyFile(drawPortrait(), PORTRAIT_PHOTO_URI);
    await seedStorage(services, { ...dataSet, settings });
  }
  if (options.storage === "full") memoryStorage.remainingWriteCount = 0;
  if (options.storage === "unreadable") memoryStorage.isReadFailing = true;
  return services;
}
