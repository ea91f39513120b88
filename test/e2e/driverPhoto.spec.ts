import { expect, type Page } from "@playwright/test";

import { addFirstDriver, dragBy, getButton, openTab, test, uploadFile } from "./fixtures";

/** The test image is 3,000 × 1,500 px, with these colours in two rows of four squares. */
const [A, B, C, D, E, F, G, H] = [
  "ff0000",
  "00ff00",
  "0000ff",
  "ffff00",
  "ff00ff",
  "00ffff",
  "000000",
  "ffffff",
];

async function openEditor(page: Page) {
  await page.goto("/");
  const dataUri = await page.evaluate(
    (colors) => {
      const canvas = Object.assign(document.createElement("canvas"), { width: 3000, height: 1500 });
      const context = canvas.getContext("2d");
      colors.forEach((color, index) => {
        context.fillStyle = `#${color}`;
        context.fillRect((index % 4) * 750, Math.floor(index / 4) * 750, 750, 750);
      });
      return canvas.toDataURL();
    },
    [A, B, C, D, E, F, G, H],
  );
  const buffer = Buffer.from(dataUri.split(",")[1], "base64");
  await getButton(page, "Add photo").click();
  await uploadFile(getButton(page, "Choose from gallery"), {
    name: "squares.png",
    mimeType: "image/png",
    buffer,
  });
}

async function saveAndReload(page: Page) {
  await getButton(page, "Use photo").click();
  await addFirstDriver(page);
  await page.reload();
}

/** Returns the size of the header's avatar and the colours near its corners, in reading order. */
function readAvatar(page: Page) {
  return page
    .locator("img")
    .first()
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const context = new OffscreenCanvas(512, 512).getContext("2d", { willReadFrequently: true });
      context.drawImage(image, 0, 0);
      const corners = [
        [40, 40],
        [472, 40],
        [40, 472],
        [472, 472],
      ].map(([x, y]) =>
        Array.from(context.getImageData(x, y, 1, 1).data.slice(0, 3), (channel) =>
          channel.toString(16).padStart(2, "0"),
        ).join(""),
      );
      return { size: [image.naturalWidth, image.naturalHeight], corners };
    });
}

test("saves the rotated, zoomed and flipped pixels at 512 × 512", async ({ page }) => {
  await openEditor(page);

  await getButton(page, "Rotate").click();
  await getButton(page, "Zoom in").click();
  await getButton(page, "Flip").click();
  await saveAndReload(page);

  expect(await readAvatar(page)).toEqual({ size: [512, 512], corners: [B, F, C, G] });
});

test("saves the area that a zoom and a drag put in the circle", async ({ page }) => {
  await openEditor(page);

  await getButton(page, "Zoom in").click({ clickCount: 4 });
  await dragBy(page.getByTestId("crop-viewport"), -175, 175);
  await saveAndReload(page);

  expect((await readAvatar(page)).corners).toEqual([C, C, C, C]);
});

test("Adjust starts at the previous crop and can zoom back out", async ({ page }) => {
  await openEditor(page);
  await getButton(page, "Zoom in").click({ clickCount: 4 });
  await getButton(page, "Move photo right").click({ clickCount: 15 });
  await saveAndReload(page);
  await openTab(page, "More");
  await getButton(page, "Drivers").click();
  await getButton(page, /^Léa Martin/).click();

  await getButton(page, "Change photo").click();
  await getButton(page, "Adjust current photo").click();
  await getButton(page, "Zoom out").click({ clickCount: 4 });
  await getButton(page, "Use photo").click();
  await getButton(page, "Save driver").click();
  await expect(getButton(page, "Add driver")).toBeVisible();
  await page.reload();

  expect((await readAvatar(page)).corners).toEqual([A, B, E, F]);
});
