import type { DeviceInfo } from "@/services/deviceInfo";

export class FakeDeviceInfo implements DeviceInfo {
  readonly appVersion = "1.0.0";
  readonly deviceModel = "Pixel 8";
  readonly systemVersion = "Android 16";
  decimalSeparator = ".";

  getDecimalSeparator(): string {
    return this.decimalSeparator;
  }
}
