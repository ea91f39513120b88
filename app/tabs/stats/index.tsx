import { endOfDay } from "date-fns/endOfDay";
import { type ReactElement, useMemo } from "react";

import { computeStatistics } from "@/domain/statistics";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDriverProgress } from "@/hooks/useDriverProgress";

import type { TabContentProps } from "../frame/TabFrame";
import { BadgeStrip } from "./BadgeStrip";
import { Pager } from "./Pager";
import { ConditionsPage } from "./pages/ConditionsPage";
import { GoalPage } from "./pages/GoalPage";
import { ManoeuvresPage } from "./pages/ManoeuvresPage";
import { MonthsPage } from "./pages/MonthsPage";
import { RoadsPage } from "./pages/RoadsPage";
import { TimesPage } from "./pages/TimesPage";
import { VehiclesPage } from "./pages/VehiclesPage";

export function StatsTab({ driver }: TabContentProps): ReactElement {
  const { trips } = useDriverProgress(driver);
  const todayMs = endOfDay(useCurrentTimeMs()).getTime();

  const pages = useMemo(() => {
    const today = new Date(todayMs);
    const statistics = computeStatistics(trips, today);
    return [
      {
        title: "Goal",
        content: <GoalPage statistics={statistics} driver={driver} today={today} />,
      },
      { title: "Months", content: <MonthsPage statistics={statistics} today={today} /> },
      { title: "Vehicles", content: <VehiclesPage statistics={statistics} /> },
      { title: "Conditions", content: <ConditionsPage statistics={statistics} /> },
      { title: "Roads", content: <RoadsPage statistics={statistics} /> },
      { title: "Manoeuvres", content: <ManoeuvresPage statistics={statistics} /> },
      { title: "Times", content: <TimesPage statistics={statistics} /> },
    ];
  }, [driver, trips, todayMs]);

  return (
    <>
      <BadgeStrip driver={driver} />
      <Pager pages={pages} />
    </>
  );
}
