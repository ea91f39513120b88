import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
  test as baseTest,
} from "@playwright/test";

/** Also fails a test on a console error, an uncaught exception or a request to another host. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const faults: string[] = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") faults.push(message.text());
    });
    await page.route(/^https?:\/\/(?!localhost[:/]|127\.0\.0\.1[:/])/, (route) => {
      faults.push(`External request: url=${route.request().url()}`);
      return route.abort();
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

export function getTripRows(page: Page) {
  return getButton(page, /→/);
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

/** Drags with the mouse from the centre of `locator`. */
export async function dragBy(locator: Locator, deltaX: number, deltaY = 0) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + deltaX, box.y + box.height / 2 + deltaY, { steps: 20 });
  await mouse.up();
}

export async function addFirstDriver(page: Page) {
  await getField(page, "Name").fill("Léa Martin");
  await getButton(page, "Get started").click();
  await expect(page.getByText("No trips yet")).toBeVisible();
}

/** Clicks `button` and answers the file chooser that it opens. */
export async function uploadFile(button: Locator, file: Parameters<FileChooser["setFiles"]>[0]) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent("filechooser"),
    button.click(),
  ]);
  await fileChooser.setFiles(file);
}
