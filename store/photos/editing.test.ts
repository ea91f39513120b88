import { DEFAULT_CROP } from "@/domain/photo/crop";
import { getSourcePhotoUri } from "@/domain/photo/files";
import { FakeServices } from "@/test/fakes";
import { createEditedPhoto, createPickedPhoto, createStoresWithPhoto } from "@/test/photos";

import { importPhoto, openStoredPhoto } from "./editing";

function importPickedPhoto(options) {
  const services = new FakeServices();
  return importPhoto(services, createPickedPhoto(services, options));
}

test("downsamples a 200 MP photo to 2,048 px", async () => {
  const { photo } = await importPickedPhoto({ content: '{"width":16320,"height":12240}' });

  expect(photo.source).toMatchObject({ width: 2048, height: 1536 });
});

test.each([
  ["image/jpeg", "jpeg"],
  ["image/heic", "jpeg"],
  ["image/png", "png"],
  ["image/webp", "png"],
  [null, "png"],
])("encodes %s as %s", async (mimeType, expected) => {
  expect((await importPickedPhoto({ mimeType })).photo.source.format).toBe(expected);
});

test.each([
  [{ byteCount: 100_000_000 }, "ready"],
  [{ byteCount: 100_000_001 }, "tooLarge"],
  [{ content: '{"width":40' }, "unreadable"],
  [{ content: "%PDF-1.7", mimeType: "application/pdf" }, "unreadable"],
])("a file with %j is %s", async (options, expected) => {
  expect((await importPickedPhoto(options)).status).toBe(expected);
});

test("removes the picker's file, which can contain GPS metadata", async () => {
  const services = new FakeServices();
  const pickedPhoto = createPickedPhoto(services);

  await importPhoto(services, pickedPhoto);

  expect(services.photoStorage.temporaryFiles.has(pickedPhoto.uri)).toBe(false);
});

test("lowers the quality until a JPEG avatar is within 150 KB", async () => {
  const services = new FakeServices();
  services.imageEditor.byteCountAtFullQuality = 280_000;

  await createEditedPhoto(services);

  expect(services.imageEditor.lastTransform.quality).toBe(0.5);
});

test("reopens the uncropped copy at the previous crop", async () => {
  const { services, driver } = await createStoresWithPhoto();

  const { photo } = await openStoredPhoto(services, driver);

  expect(photo).toMatchObject({ source: { width: 2048 }, crop: { zoom: 2 } });
});

test("reopens the avatar if the uncropped copy is missing", async () => {
  const { services, driver } = await createStoresWithPhoto();
  services.photoStorage.files.delete(getSourcePhotoUri(driver.photoUri));

  const { photo } = await openStoredPhoto(services, driver);

  expect(photo).toMatchObject({ source: { width: 512 }, crop: DEFAULT_CROP });
});
