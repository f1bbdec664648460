import CheckCheckIcon from "lucide-react-native/icons/check-check";
import { StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from "../../theme/tokens";
import { useGetUnreadNoticeCountQuery, useMarkAllNoticesReadMutation } from "./noticesApi";

/** Renders nothing while every notice is read. */
export function MarkAllReadButton() {
  const { data: unreadCount } = useGetUnreadNoticeCountQuery();
  const [markAllRead, { isLoading }] = useMarkAllNoticesReadMutation();
  const color = isLoading ? "onHeaderMuted" : "onHeader";
  if (!unreadCount) return null;

  return (
    <Touchable disabled={isLoading} onPress={() => markAllRead()} style={styles.button}>
      <Icon icon={CheckCheckIcon} size={17} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        Mark all read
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
