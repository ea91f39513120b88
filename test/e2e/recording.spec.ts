import { expect, type Page } from "@playwright/test";

import { addFirstDriver, dragBy, getButton, getField, openTab, test } from "./fixtures";

async function recordShortDrive(page: Page) {
  await page.goto("/?gps=fast");
  await addFirstDriver(page);
  await openTab(page, "Record");
  await getButton(page, "Start").click();
  await expect(page.getByText(/^0\.[2-9]$/)).toBeVisible({ timeout: 20_000 });
}

test("a recorded drive moves the total and is in the log after a restart", async ({ page }) => {
  await recordShortDrive(page);

  await dragBy(page.getByTestId("SwipeThumb"), 300);
  await expect(getField(page, "From")).toHaveValue(/Lyon/);
  const distanceText = await getField(page, "Distance").inputValue();
  await getButton(page, "Save trip").click();
  await expect(page.getByText("Trip saved")).toBeVisible();
  await page.reload();

  await expect(page.getByTestId("goal-card")).toContainText(`${distanceText}of 3,000 km`);
  await expect(page.getByText(/Lyon → .*Lyon/)).toBeVisible();
});

test("a tap on the slide control asks before it stops", async ({ page }) => {
  await page.goto("/?data=driver");
  await openTab(page, "Record");
  await getButton(page, "Start").click();

  await page.getByTestId("SwipeThumb").click();
  await getButton(page, "Keep recording").click();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getButton(page, "Pause")).toBeVisible();
});

test("a reload in mid-recording offers to finish the drive", async ({ page }) => {
  await recordShortDrive(page);

  await page.reload();
  await getButton(page, "Finish").click();

  await expect(getField(page, "Distance")).toHaveValue(/^0\.[2-9]$/);
});
