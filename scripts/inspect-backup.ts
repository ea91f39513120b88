// Usage: npm run -s inspect-backup -- FILE
// Validates a backup with the app's own reader and prints its counts.

import { summarizeLog } from "@/domain/backup/summary";
import { readBackup } from "@/store/backup/readBackup";

import { openInputFile } from "./nodeFiles";

async function inspectBackup(paths: string[]): Promise<void> {
  if (paths.length !== 1) throw new Error("Usage: npm run -s inspect-backup -- FILE");
  const { log, pointCount } = await readBackup(openInputFile(paths[0]));
  const { drivers, vehicles, trips, tags, totalKm } = summarizeLog(log);
  console.log(JSON.stringify({ drivers, vehicles, trips, trackPoints: pointCount, tags, totalKm }));
}

inspectBackup(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
