export type SystemSettings = {
  /** Opens the system page with this app's permissions. */
  openAppSettings(): Promise<void>;
  /** Opens the system page with the location services switch, or the nearest page allowed. */
  openLocationSettings(): Promise<void>;
  /** Sets the appearance of the system dialogs that this app opens. */
  setColorScheme(colorScheme: "light" | "dark"): void;
  setScreenKeptAwake(isKeptAwake: boolean): Promise<void>;
};
