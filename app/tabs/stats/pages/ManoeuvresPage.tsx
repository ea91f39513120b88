import type { ReactElement } from "react";

import { StatTiles } from "@/components/StatTiles";
import { MANOEUVRE_ICONS } from "@/constants/icons";
import { MANOEUVRE_LABELS } from "@/constants/labels";
import type { Statistics } from "@/domain/statistics";
import { summarizePractice } from "@/domain/statistics/summaries";
import { formatInteger } from "@/utils/formatNumber";

import { ChartCard } from "../charts/ChartCard";
import { CountBars } from "../charts/CountBars";

export function ManoeuvresPage({ statistics }: { statistics: Statistics }): ReactElement {
  const { manoeuvres } = statistics;
  const totalCount = manoeuvres.reduce((total, { count }) => total + count, 0);
  const practisedTypeCount = manoeuvres.filter(({ count }) => count > 0).length;
  return (
    <>
      <ChartCard
        title="Manoeuvres practised"
        summary={summarizePractice(manoeuvres, MANOEUVRE_LABELS)}
      >
        <CountBars
          counts={manoeuvres}
          labels={MANOEUVRE_LABELS}
          icons={MANOEUVRE_ICONS}
          noun="time"
        />
      </ChartCard>
      <StatTiles
        stats={[
          { value: formatInteger(totalCount), label: "in total" },
          { value: `${practisedTypeCount} of ${manoeuvres.length}`, label: "kinds tried" },
        ]}
      />
    </>
  );
}
