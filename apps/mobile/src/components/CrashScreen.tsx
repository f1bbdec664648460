import * as SplashScreen from "expo-splash-screen";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";

import { EmptyView } from "./EmptyView";
import { Screen } from "./Screen";

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen>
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
