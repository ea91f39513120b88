export type DeviceInfo = {
  appVersion: string;
  /** The product name, never the name that the owner gave the device. */
  deviceModel: string;
  systemVersion: string;
  getDecimalSeparator(): string;
};
