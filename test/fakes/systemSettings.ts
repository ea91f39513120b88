import type { SystemSettings } from "@/services/systemSettings";

export class FakeSystemSettings implements SystemSettings {
  readonly openedPages: ("app" | "location")[] = [];
  colorScheme = "light";
  isScreenKeptAwake = false;

  async setScreenKeptAwake(isKeptAwake: boolean): Promise<void> {
    this.isScreenKeptAwake = isKeptAwake;
  }

  setColorScheme(colorScheme: "light" | "dark"): void {
    this.colorScheme = colorScheme;
  }

  async openAppSettings(): Promise<void> {
    this.openedPages.push("app");
  }

  async openLocationSettings(): Promise<void> {
    this.openedPages.push("location");
  }
}
