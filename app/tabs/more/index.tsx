import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppNavigation } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { Grid } from "@/components/Grid";
import { KilometreMarker } from "@/components/KilometreMarker";
import { Row } from "@/components/Row";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { useServices, useTripLog } from "@/context/StoresContext";
import { useTheme } from "@/context/ThemeContext";
import { useBackupStatus } from "@/hooks/useBackupStatus";
import { formatCount } from "@/utils/formatNumber";

import { MenuCard } from "./MenuCard";

export function MoreTab(): ReactElement {
  const { navigate } = useAppNavigation();
  const theme = useTheme();
  const { deviceInfo } = useServices();
  const backupStatus = useBackupStatus();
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
        <MenuCard
          title="Export"
          icon="table-arrow-right"
          caption="Spreadsheet file"
          onPress={() => navigate("Export")}
        />
        <MenuCard
          title="Print logbook"
          icon="printer-outline"
          caption="From a computer"
          onPress={() => navigate("Print")}
        />
        <MenuCard
          title="Backup and restore"
          icon="backup-restore"
          caption={backupStatus.label}
          hasWarning={backupStatus.isOverdue}
          onPress={() => navigate("Backup")}
        />
        <MenuCard
          title="Report a bug"
          icon="bug-outline"
          caption="Tell us what broke"
          onPress={() => navigate("BugReport")}
        />
      </Grid>
      <Row gap="sm" style={styles.footer}>
        <KilometreMarker text="K" width={20} />
        <AppText variant="caption" color="textMuted" style={styles.footerText}>
          Kilopost {deviceInfo.appVersion} · Your data stays on this phone
        </AppText>
      </Row>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: "center" },
  footerText: { flexShrink: 1 },
});
