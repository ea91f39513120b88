import { chromium, type FullConfig } from "@playwright/test";

/** Fails once, with instructions, instead of in every test. */
export default async function checkBrowser(config: FullConfig) {
  try {
    const browser = await chromium.launch(config.projects[0].use.launchOptions);
    await browser.close();
  } catch (error) {
    throw new Error(
      "Chromium could not be started. Install Chromium or Google Chrome, or set CHROMIUM_PATH to its executable.",
      { cause: error },
    );
  }
}
