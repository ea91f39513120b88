import { buildDriver, buildTag, buildTrip, buildVehicle } from "@/test/builders";
import { createStoresWithPhoto } from "@/test/photos";
import { createSeededStores } from "@/test/stores";

import { renderDriverLogbook } from "./logbook";

const TRIPS = [
  buildTrip({ startAt: "2026-11-05T09:00:00.000Z", distanceKm: 999.9, notes: "First" }),
  buildTrip({
    startAt: "2026-12-05T19:00:00.000Z",
    distanceKm: 0.1,
    night: true,
    weather: ["fog"],
  }),
  buildTrip({ driverId: "tom" }),
];

async function renderVariant(variantId, seedData) {
  const { stores } = await createSeededStores(seedData);
  return renderDriverLogbook(stores, stores.tripLog.getState().drivers[0], variantId);
}

/** Returns the text of the non-empty cells of each body row. */
function readRows(html) {
  const rows = html.split("<tbody>")[1].split("</tr>").slice(0, -1);
  return rows.map((row) =>
    row
      .split(/<[^>]+>/)
      .map((text) => text.trim())
      .filter(Boolean)
      .join("|"),
  );
}

test.each([
  [
    "A",
    [
      "5 Nov 2026|10:00|20 min|Home → Market|First|999.9|999.9|Day",
      "5 Dec 2026|20:00|20 min|Home → Market|0.1|1,000.0|Night, Fog",
      "Total|40 min|2 trips|1,000.0",
    ],
  ],
  [
    "B",
    [
      "November 2026|1|999.9|20 min|0.0|999.9",
      "December 2026|1|0.1|20 min|0.1|1,000.0",
      "Total|2|1,000.0|40 min|0.1",
    ],
  ],
  [
    "C",
    [
      "5 Nov 2026|10:00|20 min|Home → Market|999.9|999.9|Day",
      "5 Dec 2026|20:00|20 min|Home → Market|0.1|1,000.0|1,000 km|Night|Fog",
      "Total|40 min|2 trips|1,000.0|0|0|0|0|0|0",
    ],
  ],
])(
  "variant %s lists only the driver's trips, oldest first, with totals",
  async (variantId, expectedRows) => {
    const html = await renderVariant(variantId, {
      drivers: [buildDriver(), buildDriver({ id: "tom" })],
      trips: TRIPS,
    });

    expect(readRows(html)).toEqual(expectedRows);
  },
);

test.each(["A", "B", "C"])("variant %s escapes all user text", async (variantId) => {
  const text = '"><img src=x>';

  const html = await renderVariant(variantId, {
    drivers: [buildDriver({ name: text })],
    vehicles: [buildVehicle({ id: "vehicle", name: text, plate: text })],
    tags: [buildTag({ id: "tag", name: text })],
    trips: [
      buildTrip({
        vehicleId: "vehicle",
        tagIds: ["tag"],
        fromLabel: text,
        toLabel: text,
        notes: text,
      }),
    ],
  });

  expect(html).not.toContain("<img");
});

test("embeds the driver's photo", async () => {
  const { stores, driver } = await createStoresWithPhoto({ trips: [buildTrip()] });

  expect(await renderDriverLogbook(stores, driver, "A")).toContain('src="data:image/jpeg;base64,');
});
