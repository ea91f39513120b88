import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { resolveColor } from "@/components/ColorDot";
import { NO_VEHICLE_LABEL } from "@/constants/labels";
import { useTripLog } from "@/context/StoresContext";
import { useTheme } from "@/context/ThemeContext";
import { findById } from "@/domain/collections";
import type { Statistics } from "@/domain/statistics";
import { summarizeVehicles } from "@/domain/statistics/summaries";
import { formatDecimal } from "@/utils/formatNumber";

import { ChartCard } from "../charts/ChartCard";
import { DonutChart, type Slice } from "../charts/DonutChart";

export function VehiclesPage({ statistics }: { statistics: Statistics }): ReactElement {
  const theme = useTheme();
  const vehicles = useTripLog((log) => log.vehicles);
  const mainVehicle = findById(vehicles, statistics.vehicles.at(0)?.vehicleId);
  const slices = statistics.vehicles.map(({ vehicleId, distanceKm }): Slice => {
    const vehicle = findById(vehicles, vehicleId);
    if (!vehicle) return { label: NO_VEHICLE_LABEL, distanceKm, color: theme.border };
    return { label: vehicle.name, distanceKm, color: resolveColor(vehicle.colour, theme) };
  });

  return (
    <ChartCard
      title="Kilometres by vehicle"
      summary={summarizeVehicles(statistics, mainVehicle?.name)}
    >
      <DonutChart slices={slices} diameter={212} isOutlined>
        <AppText allowFontScaling={false} variant="title">
          {formatDecimal(statistics.totalKm)}
        </AppText>
        <AppText allowFontScaling={false} variant="small" color="textMuted">
          km in total
        </AppText>
      </DonutChart>
    </ChartCard>
  );
}
