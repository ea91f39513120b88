import type { ReactElement, ReactNode } from "react";

import { DriverAvatar } from "@/components/DriverAvatar";
import { ListItem } from "@/components/ListItem";
import { AVATAR_SIZE } from "@/constants/layout";
import type { Driver } from "@/domain/schemas";
import { useDriverProgress } from "@/hooks/useDriverProgress";
import { formatGoalProgress } from "@/utils/formatNumber";

type DriverSummaryProps = { driver: Driver; trailing?: ReactNode };

export function DriverSummary({ driver, trailing }: DriverSummaryProps): ReactElement {
  const { totalKm, progressPercent } = useDriverProgress(driver);
  return (
    <ListItem
      leading={
        <DriverAvatar driver={driver} size={AVATAR_SIZE.list} progressPercent={progressPercent} />
      }
      title={driver.name}
      subtitle={formatGoalProgress(totalKm, driver.goalKm)}
      trailing={trailing}
    />
  );
}
