import { expect, type Page } from "@playwright/test";

import { openTab, test } from "./fixtures";

test.use({ hasTouch: true });

async function swipeLeft(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await sendTouch("touchStart", [{ x: 350, y: 230 }]);
  for (let x = 320; x > 40; x -= 30) await sendTouch("touchMove", [{ x, y: 230 }]);
  // Holding still prevents a fling, which in a browser can pass several pages.
  await page.waitForTimeout(150);
  await sendTouch("touchEnd", []);
}

async function expectPageAfterSwipe(page: Page, chipName: string, chartTitle: string) {
  await swipeLeft(page);
  const selectedChip = page.getByRole("tab", { name: chipName, selected: true });
  await expect(selectedChip).toBeInViewport();
  await expect.poll(async () => (await page.getByRole("tabpanel").boundingBox()).x).toBe(0);
  await expect(page.getByRole("heading", { name: chartTitle })).toBeInViewport();
}

test("swiping leads through all seven pages, and the chips follow", async ({ page }) => {
  await page.goto("/?data=sample");
  await openTab(page, "Stats");
  await expect(page.getByText("at the wheel")).toBeInViewport();

  await expectPageAfterSwipe(page, "Months", "Kilometres per month");
  await expectPageAfterSwipe(page, "Vehicles", "Kilometres by vehicle");
  await expectPageAfterSwipe(page, "Conditions", "Day and night");
  await expectPageAfterSwipe(page, "Roads", "Trips by road type");
  await expectPageAfterSwipe(page, "Manoeuvres", "Manoeuvres practised");
  await expectPageAfterSwipe(page, "Times", "Trips by weekday");
});
