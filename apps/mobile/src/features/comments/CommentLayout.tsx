import * as Haptics from "expo-haptics";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { CommentResponse } from "../../api/schema";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatTimestamp } from "../../lib/dates";
import { type ColorName, MIN_TOUCH_SIZE, spacing } from "../../theme/tokens";
import { MentionText } from "../mentions/MentionText";
import { UserAvatarButton } from "../users/UserAvatarButton";
import { UserName } from "../users/UserName";

interface CommentLayoutProps extends PropsWithChildren {
  comment: Pick<CommentResponse, "author" | "text" | "mentions" | "createdAt">;
  textColor?: ColorName;
  onOpenMenu: () => void;
}

/** One comment, sent or queued. `children` follow its text. */
export function CommentLayout({ comment, textColor, onOpenMenu, children }: CommentLayoutProps) {
  const { author, text, mentions, createdAt } = comment;

  function handleLongPress(): void {
    void Haptics.selectionAsync();
    onOpenMenu();
  }

  return (
    <Touchable accessible={false} role="none" onLongPress={handleLongPress} style={styles.row}>
      <UserAvatarButton user={author} />
      <View style={styles.body}>
        <View style={styles.header}>
          <UserName user={author} />
          <Text variant="caption" color="onSurfaceMuted">
            {formatTimestamp(createdAt)}
          </Text>
        </View>
        <Text color={textColor}>
          <MentionText text={text} mentions={mentions} />
        </Text>
        {children}
      </View>
      <Touchable
        aria-label={`Options for ${author.displayName}'s comment`}
        onPress={onOpenMenu}
        style={styles.menuButton}
      >
        <Icon icon={EllipsisIcon} size={16} color="onSurfaceMuted" />
      </Touchable>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1, gap: spacing.xxs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs + 2,
    paddingRight: spacing.xxl,
  },
  menuButton: {
    position: "absolute",
    top: 0,
    right: spacing.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    paddingTop: spacing.md,
  },
});
