import * as Haptics from "expo-haptics";
import type { PropsWithChildren, ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { MessageResponse } from "../../../api/schema";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatTime } from "../../../lib/dates";
import { type ColorName, spacing } from "../../../theme/tokens";
import { AttachmentList } from "../../attachments/AttachmentList";
import type { DraftFile } from "../../attachments/localFiles";
import { MentionText } from "../../mentions/MentionText";
import { UserAvatarButton } from "../../users/UserAvatarButton";
import { UserName } from "../../users/UserName";

const AVATAR_COLUMN_WIDTH = 46;
const MAX_PHOTO_WIDTH = 220;
const ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "Message options" }];

/** The distance from the screen's edge to the text of a message. */
export const MESSAGE_INDENT = spacing.lg + AVATAR_COLUMN_WIDTH;

interface MessageLayoutProps extends PropsWithChildren {
  message: Pick<MessageResponse, "sender" | "sentAt" | "text" | "mentions">;
  file: DraftFile | null;
  /** Whether the row shows the avatar, name and time. */
  startsGroup: boolean;
  quote: ReactNode;
  textColor?: ColorName;
  onPress?: () => void;
  onOpenMenu?: () => void;
}

/** One message, sent or queued. `children` follow its content. */
export function MessageLayout({
  message: { sender, sentAt, text, mentions },
  file,
  startsGroup,
  quote,
  textColor,
  onPress = Keyboard.dismiss,
  onOpenMenu,
  children,
}: MessageLayoutProps) {
  function handleLongPress(): void {
    if (!onOpenMenu) return;
    void Haptics.selectionAsync();
    onOpenMenu();
  }

  return (
    <Touchable
      accessible={false}
      role="none"
      onPress={onPress}
      onLongPress={handleLongPress}
      style={[styles.row, startsGroup && styles.firstRow]}
    >
      <View style={styles.avatarColumn}>{startsGroup && <UserAvatarButton user={sender} />}</View>
      <View style={styles.body}>
        {startsGroup && (
          <View style={styles.header}>
            <UserName user={sender} />
            <Text variant="caption" color="onSurfaceMuted">
              {formatTime(sentAt)}
            </Text>
          </View>
        )}
        {quote}
        {!!text && (
          <Text
            color={textColor}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onOpenMenu}
          >
            <MentionText text={text} mentions={mentions} />
          </Text>
        )}
        {file && (
          <View style={[styles.file, file.kind === "image" && styles.photo]}>
            <AttachmentList files={[file]} onLongPress={handleLongPress} />
          </View>
        )}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  firstRow: { paddingTop: spacing.md + 2 },
  avatarColumn: { width: AVATAR_COLUMN_WIDTH },
  body: { flex: 1, gap: spacing.xxs },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs + 2 },
  file: { marginTop: spacing.xxs },
  photo: { maxWidth: MAX_PHOTO_WIDTH },
});
