import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";

import { EmptyView } from "./EmptyView";
import { Screen } from "./Screen";
import { TabHeader } from "./TabHeader";

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen header={<TabHeader title="Kairan" />}>
      <StatusBar style="light" />
      <EmptyView
        icon={TriangleAlertIcon}
        tone="error"
        title="Something went wrong"
        message="Kairan couldn't show this screen."
        action={{ label: "Try again", onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
