import type { ReactElement, ReactNode } from "react";

import { DriverAvatar } from "@/components/DriverAvatar";
import { ListItem } from "@/components/ListItem";
import type { Driver } from "@/domain/schemas";
import { useDriverProgress } from "@/hooks/useDriverProgress";
import { formatGoalProgress } from "@/utils/formatNumber";

type DriverSummaryProps = { driver: Driver; trailing?: ReactNode };

export function DriverSummary({ driver, trailing }: DriverSummaryProps): ReactElement {
  const { totalKm } = useDriverProgress(driver);
  return (
    <ListItem
      leading={<DriverAvatar driver={driver} size={50} />}
      title={driver.name}
      subtitle={formatGoalProgress(totalKm, driver.goalKm)}
      trailing={trailing}
    />
  );
}
