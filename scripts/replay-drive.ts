// Usage: npm run -s replay -- FILE...
// Feeds CSV logs (timestampMs,lat,lon,accuracyM,speedMps) through the recorder and persistence.

import { readFileSync } from "node:fs";

import Papa from "papaparse";
import { z } from "zod";

import { MAX_DISTANCE_KM, MIN_DISTANCE_KM } from "@/domain/schemas";
import type { LocationFix } from "@/domain/track/fixRules";
import { startRecording, stopRecording } from "@/store/recorder/controls";
import { loadTrack, saveTrip } from "@/store/trips";
import { buildTrip, DRIVER_ID } from "@/test/builders";
import { createSeededStores, launchStores } from "@/test/stores";

type ReplayResult = { distanceM: number; pointCount: number; storedBytes: number };

const rowSchema = z.object({
  timestampMs: z.number(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number().nullable().default(null),
  speedMps: z.number().nullable().default(null),
});

function readFixes(file: string): LocationFix[] {
  const { data: rows } = Papa.parse(readFileSync(file, "utf8"), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: "greedy",
  });
  return rows.map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (result.success) return result.data;
    throw new Error(`Invalid fix: row=${index + 1}\n${z.prettifyError(result.error)}`);
  });
}

async function replayFixes(fixes: LocationFix[]): Promise<ReplayResult> {
  if (fixes.length === 0) throw new Error("Empty log: fixCount=0");
  const { stores, services } = await createSeededStores();
  const { clock, locationTracker, keyValueStorage } = services;

  clock.timeMs = fixes[0].timestampMs;
  await startRecording(stores, DRIVER_ID);
  for (const fix of fixes) {
    clock.timeMs = Math.max(clock.timeMs, fix.timestampMs);
    await locationTracker.deliverFixes([fix]);
  }
  await stopRecording(stores);

  // After a relaunch, every result comes from storage instead of memory.
  const relaunchedStores = await launchStores(services);
  const { recording } = relaunchedStores.recorder.getState();
  if (!recording) throw new Error("Missing recording after relaunch: recording=null");
  const distanceKm = Math.min(Math.max(recording.distanceKm, MIN_DISTANCE_KM), MAX_DISTANCE_KM);
  await saveTrip(relaunchedStores, buildTrip({ id: recording.id, source: "gps", distanceKm }));

  const [trackKey] = keyValueStorage.findKeys(recording.id);
  return {
    distanceM: Math.round(recording.distanceKm * 1000),
    pointCount: (await loadTrack(relaunchedStores, recording.id)).length,
    storedBytes: Buffer.byteLength(keyValueStorage.values.get(trackKey) ?? ""),
  };
}

async function replayFiles(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error("Usage: npm run -s replay -- FILE...");
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      console.log(JSON.stringify({ file, ...(await replayFixes(readFixes(file))) }));
    } catch (error) {
      console.error(`${file}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
