import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { getTripRows, openTab, test } from "./fixtures";

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const tabName of ["Trips", "Record", "Stats", "More"]) {
  test(`the ${tabName} tab has no serious axe violation`, async ({ page }) => {
    await page.goto("/?data=sample");

    await openTab(page, tabName);

    await expect.poll(() => listSeriousViolations(page)).toEqual([]);
  });
}

test("the trip form has no serious axe violation", async ({ page }) => {
  await page.goto("/?data=sample");

  await getTripRows(page).first().click();

  await expect.poll(() => listSeriousViolations(page)).toEqual([]);
});
