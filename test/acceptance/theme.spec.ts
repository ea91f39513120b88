import { expect, type Page } from "@playwright/test";

import { addFirstDriver, getButton, openTab, test } from "../e2e/fixtures";

const MIDNIGHT_TEXT_COLOR = "rgb(237, 245, 247)";

async function readTitleColor(page: Page, tabName: string) {
  await openTab(page, tabName);
  const title = page.getByRole("heading", { name: tabName, exact: true });
  return title.evaluate((element) => getComputedStyle(element).color);
}

async function readTitleColors(page: Page) {
  return new Set([
    await readTitleColor(page, "Trips"),
    await readTitleColor(page, "Record"),
    await readTitleColor(page, "Stats"),
    await readTitleColor(page, "More"),
  ]);
}

test("check 11: theme 4 restyles every tab and persists after a restart", async ({ page }) => {
  await page.goto("/");
  await addFirstDriver(page);
  await openTab(page, "More");
  await getButton(page, "Theme").click();

  await page.getByRole("radio").nth(3).click();
  await getButton(page, "Back").click();

  expect(await readTitleColors(page)).toEqual(new Set([MIDNIGHT_TEXT_COLOR]));
  await page.reload();
  expect(await readTitleColors(page)).toEqual(new Set([MIDNIGHT_TEXT_COLOR]));
});
