import BellRingIcon from "lucide-react-native/icons/bell-ring";
import MoonIcon from "lucide-react-native/icons/moon";
import { useState } from "react";
import { useSelector } from "react-redux";

import type { PendingMember } from "../../api/schema";
import { PromptSheet } from "../../components/PromptSheet";
import { TileButton } from "../../components/TileButton";
import { getFirstName } from "../../lib/text";
import { selectCurrentUserId } from "../auth/authSlice";
import { useReminders } from "./useReminders";

interface RemindMemberButtonProps {
  postId: string;
  member: PendingMember;
}

/** Reminds one member, after a prompt if they are on private time. */
export function RemindMemberButton({ postId, member }: RemindMemberButtonProps) {
  const { canRemind, sendReminders, isSending } = useReminders(postId);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const closePrompt = () => setIsPromptOpen(false);
  const remindMember = () => sendReminders({ userId: member.id });
  if (useSelector(selectCurrentUserId) === member.id) return null;

  return (
    <>
      <TileButton
        icon={BellRingIcon}
        label={`Remind ${member.displayName}`}
        disabled={isSending || !canRemind(member)}
        onPress={member.status === "private" ? () => setIsPromptOpen(true) : remindMember}
      />
      {isPromptOpen && (
        <PromptSheet
          icon={MoonIcon}
          tone="privateTime"
          title={`${getFirstName(member.displayName)} is on private time`}
          message="A reminder still makes their phone ring. If it can wait, the post stays pinned for their next shift."
          acceptLabel="Remind anyway"
          isLoading={isSending}
          onAccept={() => remindMember().then(closePrompt)}
          onClose={closePrompt}
        />
      )}
    </>
  );
}
