import type { Driver } from "@/domain/schemas";
import { filterTripsByDriver } from "@/domain/trips";
import { type LogbookVariantId, renderLogbook } from "@/print/logbook/renderLogbook";

import { readPhotoDataUri } from "./photos/readPhotoDataUri";
import { getCurrentDate, type Stores } from "./state";

export async function renderDriverLogbook(
  stores: Stores,
  driver: Driver,
  variantId: LogbookVariantId,
): Promise<string> {
  const { trips, vehicles, tags } = stores.tripLog.getState();
  return renderLogbook(variantId, {
    driver,
    photoDataUri: await readPhotoDataUri(stores.services, driver),
    trips: filterTripsByDriver(trips, driver.id).reverse(),
    vehicles,
    tags,
    printedAt: getCurrentDate(stores),
  });
}
