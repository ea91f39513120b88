import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import type { ScreenProps } from "@/app/navigation/routes";
import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { IconIllustration } from "@/components/IconIllustration";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { useOpenSheet } from "@/components/Sheet/useOpenSheet";
import { useStores, useTripLog } from "@/context/StoresContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { loadStores } from "@/store/launch";

export function LoadErrorScreen({ navigation }: ScreenProps<"Tabs">): ReactElement {
  const stores = useStores();
  const loadError = useTripLog((log) => log.loadError);
  const openSheet = useOpenSheet();
  const retry = useAsyncAction(
    () => loadStores(stores),
    "Your log still cannot be opened. Restart the phone and try again.",
  );

  function showDetails(): void {
    void openSheet("Technical details", () => (
      <AppText selectable variant="small" color="textMuted" numberOfLines={12}>
        {loadError}
      </AppText>
    ));
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <EmptyState
          illustration={<IconIllustration icon="database-alert-outline" color="warning" />}
          title="Your log could not be opened"
          message="Kilopost could not read its data on this phone. Nothing has been changed or deleted."
        >
          <ActionButton
            label="Try again"
            icon="refresh"
            isBusy={retry.isRunning}
            onPress={retry.run}
          />
          <ActionButton
            label="Restore from a backup"
            icon="backup-restore"
            variant="outlined"
            onPress={() => navigation.navigate("Restore")}
          />
          <ActionButton label="Technical details" variant="text" onPress={showDetails} />
        </EmptyState>
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
