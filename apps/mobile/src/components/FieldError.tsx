import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";

import { IconText } from "./IconText";

/** Renders nothing without a message. */
export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite">
      <IconText icon={CircleAlertIcon} text={message} color="error" />
    </View>
  );
}
