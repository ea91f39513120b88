import { expect, type Page } from "@playwright/test";

import { dragBy, getButton, getField, getTripRows, test } from "./fixtures";

async function deleteFirstTrip(page: Page) {
  await dragBy(getTripRows(page).first(), -170);
  await getButton(page, "Delete").click();
  await getButton(page, "Delete trip").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("a swipe to the right edits a trip", async ({ page }) => {
  await page.goto("/?data=sample");

  await dragBy(getTripRows(page).first(), 150);

  await expect(page.getByRole("heading", { name: "Edit trip" })).toBeVisible();
});

test("one Undo restores two deleted trips", async ({ page }) => {
  await page.goto("/?data=sample");
  const expectedTotals = await page.getByTestId("goal-card").textContent();
  await deleteFirstTrip(page);
  await deleteFirstTrip(page);

  await page.getByText("2 trips deleted").click();

  await expect(page.getByTestId("goal-card")).toHaveText(expectedTotals);
});

test("an open row is closed when the list recycles it", async ({ page }) => {
  await page.goto("/?data=sample");
  await dragBy(getTripRows(page).first(), -170);
  await expect(getButton(page, "Delete")).toBeVisible();

  await getField(page, "Search trips").fill("perouges");

  await expect(getButton(page, "Delete")).toBeHidden();
  await expect.poll(async () => (await getTripRows(page).first().boundingBox()).x).toBe(16);
});
