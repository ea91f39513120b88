import type { ReactElement } from "react";

import { useAppNavigation } from "@/app/navigation/routes";
import { Grid } from "@/components/Grid";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { useTripLog } from "@/context/StoresContext";
import { formatCount } from "@/utils/formatNumber";

import { MenuCard } from "./MenuCard";

export function MoreTab(): ReactElement {
  const { navigate } = useAppNavigation();
  const driverCount = useTripLog((log) => log.drivers.length);

  return (
    <ScrollBody>
      <Grid columnCount={2}>
        <MenuCard
          title="Drivers"
          icon="account-multiple-outline"
          caption={formatCount(driverCount, "driver")}
          onPress={() => navigate("Drivers")}
        />
      </Grid>
    </ScrollBody>
  );
}
