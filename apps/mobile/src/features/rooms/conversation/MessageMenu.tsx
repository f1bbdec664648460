import CopyIcon from "lucide-react-native/icons/copy";
import ReplyIcon from "lucide-react-native/icons/reply";
import TrashIcon from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import type { MessageResponse } from "../../../api/schema";
import { copyText } from "../../../components/copyText";
import { MenuRow } from "../../../components/MenuRow";
import { MutationPrompt } from "../../../components/MutationPrompt";
import { Sheet } from "../../../components/Sheet";
import { useAppDispatch } from "../../../device/appServices";
import { spacing } from "../../../theme/tokens";
import { selectCurrentUserId } from "../../auth/authSlice";
import { clearCachedMessage, useDeleteMessageMutation } from "../messagesApi";
import { MessageQuote } from "./MessageQuote";

interface MessageMenuProps {
  message: MessageResponse;
  onReply: () => void;
  onClose: () => void;
}

export function MessageMenu({ message, onReply, onClose }: MessageMenuProps) {
  const dispatch = useAppDispatch();
  const isOwn = useSelector(selectCurrentUserId) === message.senderId;
  const [deleteMessage] = useDeleteMessageMutation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const { text } = message;

  function runAndClose(action: () => void): void {
    onClose();
    action();
  }

  if (isPromptOpen) {
    return (
      <MutationPrompt
        icon={TrashIcon}
        tone="error"
        title="Delete this message?"
        message="It will be gone for everyone in the room. This can't be undone."
        acceptLabel="Delete message"
        sendMutation={() => deleteMessage(message)}
        onSuccess={() => dispatch(clearCachedMessage(message))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet onClose={onClose}>
      <View style={styles.quote}>
        <MessageQuote message={message} />
      </View>
      <MenuRow
        icon={ReplyIcon}
        title="Reply"
        trailingIcon={null}
        onPress={() => runAndClose(onReply)}
      />
      {!!text && (
        <MenuRow
          icon={CopyIcon}
          title="Copy text"
          trailingIcon={null}
          onPress={() => runAndClose(() => copyText(text))}
        />
      )}
      {isOwn && (
        <MenuRow
          icon={TrashIcon}
          title="Delete"
          trailingIcon={null}
          isDestructive
          onPress={() => setIsPromptOpen(true)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
