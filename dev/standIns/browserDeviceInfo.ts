import { version } from "@/package.json";
import type { DeviceInfo } from "@/services/deviceInfo";

export const browserDeviceInfo: DeviceInfo = {
  appVersion: version,
  deviceModel: "Browser",
  systemVersion: navigator.platform,
  getDecimalSeparator: () => (1.5).toLocaleString()[1],
};
