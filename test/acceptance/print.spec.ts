import net from "node:net";

import { expect, type Page, test } from "@playwright/test";

import { PrintSession } from "@/print/PrintSession";
import { createTcpListener } from "@/services/native/createTcpListener";
import { renderDriverLogbook } from "@/store/logbook";

import { buildDriver, buildTrip } from "../builders";
import { getButton } from "../e2e/fixtures";
import { createSeededStores } from "../stores";

let session: PrintSession;

test.afterEach(() => session.end("stopped"));

/** Serves variant C on a loopback socket, opens its address and returns the PIN. */
async function openPinPage(page: Page, tripCount: number) {
  const trips = Array.from({ length: tripCount }, () => buildTrip({ toLabel: "École" }));
  const { stores, services } = await createSeededStores({ trips });
  const html = await renderDriverLogbook(stores, buildDriver(), "C");
  const tcpListener = createTcpListener(async () => net);
  const state = {};
  session = new PrintSession({ ...services, tcpListener }, html, (next) =>
    Object.assign(state, next),
  );
  await session.bindAddress("127.0.0.1");
  await page.goto(`http://${state.host}`);
  return state.pin;
}

async function submitPin(page: Page, pin: string) {
  await page.getByRole("textbox").fill(pin);
  await getButton(page, "Open logbook").click();
}

test("check 10: after a wrong and the right PIN, variant C renders and prints to PDF", async ({
  page,
}) => {
  const pin = await openPinPage(page, 3);
  await submitPin(page, "000000");
  await expect(page.getByRole("alert")).toHaveText("Wrong PIN. 4 attempts left.");

  await submitPin(page, pin);

  await expect(page.getByRole("cell", { name: "Home → École" })).toHaveCount(3);
  expect((await page.pdf()).toString("latin1")).toMatch(/^%PDF-/);
});

test("the print button works under the security policy after the server has stopped", async ({
  page,
}) => {
  await submitPin(page, await openPinPage(page, 1));
  const printButton = getButton(page, "Save as PDF / Print");
  await printButton.waitFor();
  await page.waitForLoadState();
  session.end("stopped");
  await page.evaluate(() => void (window.print = () => (document.title = "Print dialog opened")));

  await printButton.click();

  await expect(page).toHaveTitle("Print dialog opened");
});

test("a 3,000-trip logbook arrives whole, with its length in bytes", async ({ page, request }) => {
  const pin = await openPinPage(page, 3000);

  const response = await request.post(page.url(), { form: { pin } });

  expect(await response.text()).toMatch(/<\/html>$/);
  expect(Number(response.headers()["content-length"])).toBe((await response.body()).length);
});
