import { saveDriver } from "@/store/drivers";
import { importPhoto, renderAvatar } from "@/store/photos/editing";

import { buildDriver } from "./builders";
import type { FakeServices } from "./fakes";
import { createSeededStores, type SeedData } from "./stores";

/** Creates the temporary file that a picker would return. */
export function createPickedPhoto(services: FakeServices, options = {}) {
  const { content = '{"width":4000,"height":3000}', ...fields } = options;
  const uri = services.photoStorage.createTemporaryFile(content);
  return { uri, mimeType: "image/jpeg", byteCount: 3e6, ...fields };
}

/** Returns the editor's output for a 4,000 × 3,000 photo at zoom 2. */
export async function createEditedPhoto(services: FakeServices) {
  const { photo } = await importPhoto(services, createPickedPhoto(services));
  return renderAvatar(services, { ...photo, crop: { ...photo.crop, zoom: 2 } });
}

/** Like `createSeededStores`, and the default driver has a photo. */
export async function createStoresWithPhoto(seedData?: SeedData) {
  const { stores, services } = await createSeededStores(seedData);
  await saveDriver(stores, { ...buildDriver(), photo: await createEditedPhoto(services) });
  return { stores, services, driver: stores.tripLog.getState().drivers[0] };
}
