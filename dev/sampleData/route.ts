import { type Coordinates, RADIANS_PER_DEGREE } from "@/domain/track/geometry";
import { KM_PER_DEGREE_LATITUDE } from "@/test/drives";

import { createRandom } from "./random";

/** Yields an endless invented route from the centre of Lyon, with `stepM` between positions. */
export function* generateRoute(seed: number, stepM: number): Generator<Coordinates, never> {
  const getRandom = createRandom(seed);
  const stepDegrees = stepM / 1000 / KM_PER_DEGREE_LATITUDE;
  const mainHeading = getRandom() * 2 * Math.PI;
  let heading = mainHeading;
  let targetHeading = mainHeading;
  let [lat, lon] = [45.75812, 4.85264];
  while (true) {
    yield { lat, lon };
    if (getRandom() < 0.04) targetHeading = mainHeading + (getRandom() - 0.5) * 3.4;
    heading += (targetHeading - heading) * 0.2;
    lat += Math.cos(heading) * stepDegrees;
    lon += (Math.sin(heading) * stepDegrees) / Math.cos(lat * RADIANS_PER_DEGREE);
  }
}
