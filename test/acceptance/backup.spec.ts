import { readFileSync } from "node:fs";

import { expect, type Page } from "@playwright/test";

import { getButton, openTab, test, uploadFile } from "../e2e/fixtures";

async function downloadBackup(page: Page) {
  await openTab(page, "More");
  await getButton(page, "Backup and restore").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Create backup").click(),
  ]);
  return download.path();
}

function readContent(path: string) {
  return readFileSync(path, "utf8").replace(/"exportedAt":"[^"]+"/, "");
}

test("check 9: a fresh browser profile has identical data after a restore", async ({
  page,
  browser,
}) => {
  const sourcePage = await browser.newPage();
  await sourcePage.goto("/?data=sample");
  const backupPath = await downloadBackup(sourcePage);

  await page.goto("/");
  await getButton(page, "Restore from a backup").click();
  await uploadFile(getButton(page, "Choose a file"), backupPath);
  await getButton(page, "Restore this backup").click();
  await getButton(page, "Replace everything").click();
  await getButton(page, "Go to trips").click();
  await page.reload();

  expect(readContent(await downloadBackup(page))).toBe(readContent(backupPath));
  await sourcePage.close();
});
