import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import type { PropsWithChildren, ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toast, ToastProvider as LibraryToastProvider } from "react-native-toast-notifications";

import { createStyles } from "../theme/createStyles";
import { radius, spacing } from "../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

// Below the header, a toast is clear of the keyboard, the tab bar and the main action.
// The tallest header, which has a search field, is 112 pt high.
const HEADER_CLEARANCE = 112 + spacing.sm;

export function showToast(type: "success" | "error", message: string): void {
  // `Toast` is undefined until its provider mounts, and the store starts before that.
  Toast?.hideAll();
  Toast?.show(message, { type });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return (
    <LibraryToastProvider
      placement="top"
      duration={4000}
      offsetTop={insets.top + HEADER_CLEARANCE}
      renderToast={({ type, message }) => <ToastView type={type} message={message} />}
    >
      {children}
    </LibraryToastProvider>
  );
}

// A component, because the library keeps the `renderToast` of the moment when the toast appeared.
function ToastView({ type, message }: { type?: string; message: ReactNode }) {
  const styles = useStyles();
  return (
    <View accessible role="alert" style={styles.toast}>
      <Icon icon={type === "error" ? CircleAlertIcon : CircleCheckIcon} color="surface" />
      <Text weight="medium" color="surface" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    alignSelf: "stretch",
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.onSurface,
  },
  message: { flexShrink: 1 },
}));
