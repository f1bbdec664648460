import SendIcon from "lucide-react-native/icons/send-horizontal";
import { View } from "react-native";

import { fieldLimits } from "../../api/fieldLimits";
import { FieldError } from "../../components/FieldError";
import { TileButton } from "../../components/TileButton";
import { Touchable } from "../../components/Touchable";
import { validateRequiredText } from "../../lib/validation";
import { createStyles } from "../../theme/createStyles";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../theme/tokens";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { MentionInput } from "../mentions/MentionInput";
import type { MentionController } from "../mentions/useMentionInput";
import { UserAvatar } from "../users/UserAvatar";

const TEXT_LIMITS = fieldLimits.CreateCommentRequest.text;

interface CommentComposerProps {
  controller: MentionController;
  onSend: () => void;
}

export function CommentComposer({ controller, onSend }: CommentComposerProps) {
  const styles = useStyles();
  const { data: currentUser } = useGetCurrentUserQuery();
  const hasText = controller.value.text.trim() !== "";
  const errorMessage = validateRequiredText(controller.value.text, TEXT_LIMITS, "");

  return (
    <View style={styles.composer}>
      <View style={styles.row}>
        <View style={styles.avatar}>{currentUser && <UserAvatar user={currentUser} />}</View>
        <Touchable
          accessible={false}
          role="none"
          onPress={() => controller.inputRef.current?.focus()}
          style={styles.field}
        >
          <MentionInput
            controller={controller}
            aria-label="Your comment"
            placeholder="Ask a question or comment"
            variant="body"
            style={styles.input}
          />
        </Touchable>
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

const useStyles = createStyles(({ colors }) => ({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm + 2 },
  avatar: { paddingBottom: spacing.xs },
  field: {
    flex: 1,
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  input: { maxHeight: 110 },
}));
