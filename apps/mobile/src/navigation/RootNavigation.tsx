import { createStaticNavigation, DefaultTheme, type InitialState } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { Linking } from "react-native";
import { useSelector } from "react-redux";

import { useAppServices } from "../device/appServices";
import { selectIsSessionRestored } from "../features/auth/authSlice";
import { StorageErrorScreen } from "../features/storageRecovery/StorageErrorScreen";
import { selectHasReadFailed } from "../features/storageRecovery/storageRecoverySlice";
import type { Theme } from "../theme/themes";
import { useTheme } from "../theme/useTheme";
import { RootStack } from "./RootStack";

const Navigation = createStaticNavigation(RootStack);

// The default discards the link after a timeout of 150 ms, which a slow cold start can exceed.
const getInitialURL = () => Linking.getInitialURL();

export function RootNavigation({ initialState }: { initialState?: InitialState }) {
  const theme = useTheme();
  const isSessionRestored = useSelector(selectIsSessionRestored);
  const hasReadFailed = useSelector(selectHasReadFailed);
  const { device } = useAppServices();
  const linking = useMemo(() => ({ ...device.linking, getInitialURL }), [device]);

  if (hasReadFailed) return <StorageErrorScreen />;
  if (!isSessionRestored) return null;

  return (
    <>
      <StatusBar style="light" />
      <Navigation
        theme={buildNavigationTheme(theme)}
        linking={linking}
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
