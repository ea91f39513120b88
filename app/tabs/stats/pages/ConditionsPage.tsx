import type { ReactElement } from "react";

import { Icon } from "@/components/Icon";
import { WEATHER_ICONS } from "@/constants/icons";
import { WEATHER_LABELS } from "@/constants/labels";
import { DAY_COLOR, NIGHT_COLOR } from "@/constants/palette";
import type { Statistics } from "@/domain/statistics";
import { summarizeDayAndNight, summarizePractice } from "@/domain/statistics/summaries";

import { ChartCard } from "../charts/ChartCard";
import { CountBars } from "../charts/CountBars";
import { DonutChart } from "../charts/DonutChart";

export function ConditionsPage({ statistics }: { statistics: Statistics }): ReactElement {
  const { dayKm, nightKm, weather } = statistics;
  const slices = [
    { label: "Day", distanceKm: dayKm, color: DAY_COLOR },
    { label: "Night", distanceKm: nightKm, color: NIGHT_COLOR },
  ];
  return (
    <>
      <ChartCard title="Day and night" summary={summarizeDayAndNight(statistics)}>
        <DonutChart slices={slices} diameter={104}>
          <Icon name="theme-light-dark" color="textMuted" size={28} />
        </DonutChart>
      </ChartCard>
      <ChartCard title="Weather" summary={summarizePractice(weather, WEATHER_LABELS)}>
        <CountBars counts={weather} labels={WEATHER_LABELS} icons={WEATHER_ICONS} noun="trip" />
      </ChartCard>
    </>
  );
}
