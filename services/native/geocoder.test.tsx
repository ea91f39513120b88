import { geocodeAsync, reverseGeocodeAsync } from "expo-location";

import { geocoder } from "./geocoder";

jest.mock("expo-location");

test.each([
  [[{ street: "Rue Garibaldi", name: "12", city: "Lyon" }], "Rue Garibaldi, Lyon"],
  [
    [{ street: null, name: "Col du Galibier", city: null, subregion: "Savoie" }],
    "Col du Galibier, Savoie",
  ],
  [[{ street: null, name: "Lyon", city: "Lyon" }], "Lyon"],
  [[{ street: null, name: null, city: null }], null],
  [[], null],
])("labels the addresses %j as %j", async (addresses, expected) => {
  reverseGeocodeAsync.mockResolvedValue(addresses);

  expect(await geocoder.reverse(45.75, 4.85)).toBe(expected);
});

test("searches by looking up the address of the first position", async () => {
  geocodeAsync.mockResolvedValue([{ latitude: 45.75, longitude: 4.85 }]);
  reverseGeocodeAsync.mockResolvedValue([{ city: "Lyon" }]);

  expect(await geocoder.search("lyon")).toBe("Lyon");
  expect(reverseGeocodeAsync).toHaveBeenCalledWith({ latitude: 45.75, longitude: 4.85 });
});

test("finds nothing if the text has no position", async () => {
  geocodeAsync.mockResolvedValue([]);

  expect(await geocoder.search("nowhere")).toBeNull();
});

test("rejects after 8 s without an answer", async () => {
  reverseGeocodeAsync.mockReturnValue(new Promise(() => {}));

  const request = geocoder.reverse(45.75, 4.85);
  jest.advanceTimersByTime(8000);

  await expect(request).rejects.toThrow("timed out");
});
