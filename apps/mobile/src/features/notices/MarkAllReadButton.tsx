import CheckCheckIcon from "lucide-react-native/icons/check-check";
import { StyleSheet } from "react-native";

import { HeaderIconButton } from "../../components/HeaderIconButton";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens";
import { useHasLargeText } from "../../theme/useHasLargeText";
import { useGetUnreadNoticeCountQuery, useMarkAllNoticesReadMutation } from "./noticesApi";

const LABEL = "Mark all read";

/** Renders nothing while every notice is read. */
export function MarkAllReadButton() {
  const { data: unreadCount } = useGetUnreadNoticeCountQuery();
  const [markAllRead, { isLoading }] = useMarkAllNoticesReadMutation();
  const hasLargeText = useHasLargeText();
  const color = isLoading ? "onHeaderMuted" : "onHeader";
  if (!unreadCount) return null;
  if (hasLargeText) {
    return <HeaderIconButton icon={CheckCheckIcon} label={LABEL} onPress={markAllRead} />;
  }

  return (
    <Touchable disabled={isLoading} onPress={() => markAllRead()} style={styles.button}>
      <Icon icon={CheckCheckIcon} size={17} color={color} />
      <Text variant="label" color={color}>
        {LABEL}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs + 2,
    minHeight: MIN_TOUCH_SIZE,
  },
});
