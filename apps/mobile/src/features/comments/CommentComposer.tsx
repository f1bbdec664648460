import SendIcon from "lucide-react-native/icons/send-horizontal";
import { StyleSheet, View } from "react-native";

import { fieldLimits } from "../../api/fieldLimits";
import { FieldError } from "../../components/FieldError";
import { TileButton } from "../../components/TileButton";
import { validateTextLength } from "../../lib/validation";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { ComposerField } from "../mentions/ComposerField";
import type { MentionController } from "../mentions/useMentionInput";
import { UserAvatar } from "../users/UserAvatar";

const TEXT_LIMITS = fieldLimits.CreateCommentRequest.text;

interface CommentComposerProps {
  controller: MentionController;
  onSend: () => void;
}

export function CommentComposer({ controller, onSend }: CommentComposerProps) {
  const { data: currentUser } = useGetCurrentUserQuery();
  const hasText = controller.value.text.trim() !== "";
  const errorMessage = validateTextLength(controller.value.text, TEXT_LIMITS);

  return (
    <View style={styles.composer}>
      <View style={styles.row}>
        <View style={styles.avatar}>{currentUser && <UserAvatar user={currentUser} />}</View>
        <ComposerField
          controller={controller}
          label="Your comment"
          placeholder="Ask a question or comment"
        />
        {hasText && (
          <TileButton
            icon={SendIcon}
            label="Send comment"
            tone="primarySolid"
            size={MIN_TOUCH_SIZE}
            disabled={!!errorMessage}
            onPress={onSend}
          />
        )}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm + 2 },
  avatar: { paddingBottom: spacing.xs },
});
