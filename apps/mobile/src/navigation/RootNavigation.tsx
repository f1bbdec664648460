import { createStaticNavigation, DefaultTheme, type InitialState } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useSelector } from "react-redux";

import { selectIsSessionRestored } from "../features/auth/authSlice";
import type { Theme } from "../theme/themes";
import { useTheme } from "../theme/useTheme";
import { RootStack } from "./RootStack";

const Navigation = createStaticNavigation(RootStack);

export function RootNavigation({ initialState }: { initialState?: InitialState }) {
  const theme = useTheme();
  const isSessionRestored = useSelector(selectIsSessionRestored);
  if (!isSessionRestored) return null;

  return (
    <>
      <StatusBar style="light" />
      <Navigation
        theme={buildNavigationTheme(theme)}
        initialState={initialState}
        onReady={SplashScreen.hide}
      />
    </>
  );
}

function buildNavigationTheme({ dark, colors }: Theme): ReactNavigation.Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.surface,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outline,
      notification: colors.primary,
    },
  };
}
