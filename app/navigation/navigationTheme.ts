import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";

import type { Theme } from "@/constants/themes";

export function buildNavigationTheme(theme: Theme): NavigationTheme {
  return {
    dark: theme.isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: theme.primary,
      background: theme.background,
      card: theme.surface,
      text: theme.text,
      border: theme.border,
      notification: theme.danger,
    },
  };
}
