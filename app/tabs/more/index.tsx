import type { ReactElement } from "react";

import { useAppNavigation } from "@/app/navigation/routes";
import { Grid } from "@/components/Grid";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { useTripLog } from "@/context/StoresContext";
import { useTheme } from "@/context/ThemeContext";
import { formatCount } from "@/utils/formatNumber";

import { MenuCard } from "./MenuCard";

export function MoreTab(): ReactElement {
  const { navigate } = useAppNavigation();
  const theme = useTheme();
  const driverCount = useTripLog((log) => log.drivers.length);
  const vehicleCount = useTripLog((log) => log.vehicles.length);
  const tagCount = useTripLog((log) => log.tags.length);

  return (
    <ScrollBody>
      <Grid columnCount={2}>
        <MenuCard
          title="Drivers"
          icon="account-multiple-outline"
          caption={formatCount(driverCount, "driver")}
          onPress={() => navigate("Drivers")}
        />
        <MenuCard
          title="Vehicles"
          icon="car-outline"
          caption={formatCount(vehicleCount, "vehicle")}
          onPress={() => navigate("Vehicles")}
        />
        <MenuCard
          title="Tags"
          icon="tag-outline"
          caption={formatCount(tagCount, "tag")}
          onPress={() => navigate("Tags")}
        />
        <MenuCard
          title="Theme"
          icon="palette-outline"
          caption={theme.name}
          onPress={() => navigate("ThemePicker")}
        />
      </Grid>
    </ScrollBody>
  );
}
