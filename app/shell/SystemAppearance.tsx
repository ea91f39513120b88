import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect } from "react";

import { useServices } from "@/context/StoresContext";
import { useTheme } from "@/context/ThemeContext";

/** Applies the theme to the status bar, the root view and the system's dialogs. */
export function SystemAppearance(): ReactElement {
  const theme = useTheme();
  const { systemSettings } = useServices();

  useEffect(() => {
    systemSettings.setColorScheme(theme.isDark ? "dark" : "light");
    void setBackgroundColorAsync(theme.background);
  }, [systemSettings, theme]);

  return <StatusBar style={theme.isDark ? "light" : "dark"} />;
}
