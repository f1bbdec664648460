import CopyIcon from "lucide-react-native/icons/copy";
import ReplyIcon from "lucide-react-native/icons/reply";
import TrashIcon from "lucide-react-native/icons/trash";
import { useSelector } from "react-redux";

import type { MessageResponse } from "../../../api/schema";
import { ActionSheet } from "../../../components/ActionSheet";
import { copyText } from "../../../components/copyText";
import { selectCurrentUserId } from "../../auth/authSlice";
import { summarizeContent } from "../roomTexts";

interface MessageMenuProps {
  message: MessageResponse;
  onReply: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function MessageMenu({ message, onReply, onDelete, onClose }: MessageMenuProps) {
  const isOwn = useSelector(selectCurrentUserId) === message.senderId;
  const { sender, text, attachment } = message;

  return (
    <ActionSheet
      quote={{ authorName: sender.displayName, text: summarizeContent(text, attachment) }}
      actions={[
        { icon: ReplyIcon, title: "Reply", onPress: onReply },
        !!text && { icon: CopyIcon, title: "Copy text", onPress: () => copyText(text) },
        isOwn && { icon: TrashIcon, title: "Delete", isDestructive: true, onPress: onDelete },
      ]}
      onClose={onClose}
    />
  );
}
