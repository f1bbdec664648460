import TrashIcon from "lucide-react-native/icons/trash";

import type { MessageResponse } from "../../../api/schema";
import { MutationPrompt } from "../../../components/MutationPrompt";
import { useAppDispatch } from "../../../device/appServices";
import { clearCachedMessage, useDeleteMessageMutation } from "../messagesApi";

interface DeleteMessageSheetProps {
  message: MessageResponse;
  onClose: () => void;
}

export function DeleteMessageSheet({ message, onClose }: DeleteMessageSheetProps) {
  const dispatch = useAppDispatch();
  const [deleteMessage] = useDeleteMessageMutation();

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
