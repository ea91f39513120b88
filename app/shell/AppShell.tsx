import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useMemo, useState } from "react";

import { THEMES } from "@/constants/themes";
import { useTripLog } from "@/context/StoresContext";
import { ThemeContext } from "@/context/ThemeContext";

import { buildNavigationTheme } from "../navigation/navigationTheme";
import { RootStack } from "../navigation/RootStack";
import type { StackParams } from "../navigation/routes";
import { BadgeCelebration } from "./BadgeCelebration";
import { OverlayProvider } from "./OverlayProvider";
import { SystemAppearance } from "./SystemAppearance";
import { Toaster } from "./Toaster";
import { useAppFonts } from "./useAppFonts";

/** Renders nothing under the splash screen until the stored theme is known, so none other shows. */
export function AppShell(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const isLoading = useTripLog((log) => log.loadStatus === "loading");
  const theme = useTripLog((log) => THEMES[log.settings.themeId]);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [routeName, setRouteName] = useState<string>();
  if (isLoading || !areFontsReady) return null;

  const updateRouteName = (): void => setRouteName(navigationRef.getCurrentRoute()?.name);

  return (
    <ThemeContext value={theme}>
      <SystemAppearance />
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
        onReady={() => {
          hideSplashScreen();
          updateRouteName();
        }}
        onStateChange={updateRouteName}
      >
        <OverlayProvider>
          <RootStack />
          <BadgeCelebration />
          <Toaster hasFloatingButton={routeName === "Trips"} />
        </OverlayProvider>
      </NavigationContainer>
    </ThemeContext>
  );
}
