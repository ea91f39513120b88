import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { ROAD_LABELS } from "@/constants/labels";
import type { Statistics } from "@/domain/statistics";
import { summarizePractice } from "@/domain/statistics/summaries";
import { formatCount, formatInteger } from "@/utils/formatNumber";

import { ChartCard } from "../charts/ChartCard";
import { ColumnChart } from "../charts/ColumnChart";

export function RoadsPage({ statistics: { roads } }: { statistics: Statistics }): ReactElement {
  const columns = roads.map(({ type, count }) => ({
    value: count,
    valueLabel: count > 0 ? formatInteger(count) : "Not yet",
    axisLabel: ROAD_LABELS[type],
    description: `${ROAD_LABELS[type]}: ${formatCount(count, "trip")}`,
  }));
  return (
    <ChartCard title="Trips by road type" summary={summarizePractice(roads, ROAD_LABELS)}>
      <ColumnChart columns={columns} maxHeight={220} />
      <AppText variant="caption" color="textMuted" isCentered>
        One trip can count for several road types.
      </AppText>
    </ChartCard>
  );
}
