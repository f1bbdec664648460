import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { IconText } from "./IconText";

/** Renders nothing without a message. */
export function FieldError({ message }: { message?: string }) {
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert">
      <IconText icon={CircleAlertIcon} text={message} color="error" />
    </View>
  );
}
