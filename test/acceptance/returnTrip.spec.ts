import { expect } from "@playwright/test";

import { dragBy, getButton, getField, test } from "../e2e/fixtures";

test("check 3: swiping a trip and choosing Duplicate opens its return trip", async ({ page }) => {
  await page.goto("/?data=single");
  await getButton(page, "Add trip").click();
  await getField(page, "From").fill("A");
  await getField(page, "To").fill("B");
  await getField(page, "Distance").fill("15");
  await getButton(page, "Save trip").click();

  await dragBy(getButton(page, /^A → B/), -170);
  await getButton(page, "Duplicate").click();

  await expect(getField(page, "From")).toHaveValue("B");
  await expect(getField(page, "To")).toHaveValue("A");
  await expect(getField(page, "Distance")).toHaveValue("15");
  await expect(getButton(page, "Vehicle: Blue hatch")).toBeVisible();
});
