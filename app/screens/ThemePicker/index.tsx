import type { ReactElement } from "react";

import { Grid } from "@/components/Grid";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { STORAGE_ADVICE } from "@/constants/labels";
import { THEMES } from "@/constants/themes";
import { useStores, useTripLog } from "@/context/StoresContext";
import { ThemeContext } from "@/context/ThemeContext";
import { THEME_IDS, type ThemeId } from "@/domain/schemas";
import { useActiveDriver } from "@/hooks/useActiveDriver";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { updateSettings } from "@/store/settings";

import { ThemeCard } from "./ThemeCard";

export function ThemePickerScreen(): ReactElement {
  const stores = useStores();
  const driver = useActiveDriver();
  const currentThemeId = useTripLog((log) => log.settings.themeId);
  const selectTheme = useAsyncAction(
    (themeId: ThemeId) => updateSettings(stores, { themeId }),
    `The theme could not be saved. ${STORAGE_ADVICE}`,
  );

  return (
    <StackScreen title="Theme">
      <ScrollBody>
        <Grid columnCount={2}>
          {driver &&
            THEME_IDS.map((themeId) => (
              <ThemeContext key={themeId} value={THEMES[themeId]}>
                <ThemeCard
                  driver={driver}
                  isSelected={themeId === currentThemeId}
                  onPress={() => selectTheme.run(themeId)}
                />
              </ThemeContext>
            ))}
        </Grid>
      </ScrollBody>
    </StackScreen>
  );
}
