import { buildCsv } from "@/domain/export/csv";
import type { Trip } from "@/domain/schemas";
import { formatIsoDate } from "@/utils/formatDate";

import { getCurrentDate, type Stores } from "./state";

export function exportCsv(stores: Stores, newestFirstTrips: Trip[]): Promise<void> {
  const { deviceInfo, fileTransfer } = stores.services;
  const csv = buildCsv(
    newestFirstTrips,
    stores.tripLog.getState(),
    deviceInfo.getDecimalSeparator(),
  );
  return fileTransfer.shareFile({
    name: `kilopost-trips-${formatIsoDate(getCurrentDate(stores))}.csv`,
    mimeType: "text/csv",
    writeContent: async (appendText) => appendText(csv),
  });
}
