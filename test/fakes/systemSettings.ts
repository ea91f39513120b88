import type { SystemSettings } from "@/services/systemSettings";

export class FakeSystemSettings implements SystemSettings {
  readonly openedPages: ("app" | "location")[] = [];
  colorScheme = "light";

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
