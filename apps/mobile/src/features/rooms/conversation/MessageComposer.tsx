import PlusIcon from "lucide-react-native/icons/plus";
import SendIcon from "lucide-react-native/icons/send-horizontal";
import XIcon from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { fieldLimits } from "../../../api/fieldLimits";
import type { MessageSummary, RoomResponse } from "../../../api/schema";
import { BottomBar } from "../../../components/BottomBar";
import { FieldError } from "../../../components/FieldError";
import { IconButton } from "../../../components/IconButton";
import { TileButton } from "../../../components/TileButton";
import { useAppDispatch } from "../../../device/appServices";
import { validateTextLength } from "../../../lib/validation";
import { CompactTextProvider } from "../../../theme/CompactTextProvider";
import { MIN_TOUCH_SIZE, spacing } from "../../../theme/tokens";
import { AttachmentStrip } from "../../attachments/AttachmentStrip";
import { ComposerField } from "../../mentions/ComposerField";
import { MentionPicker } from "../../mentions/MentionPicker";
import { useComposerDraft } from "../../mentions/useComposerDraft";
import { queueMessages } from "../messageSender";
import { useListRoomMembersQuery } from "../roomsApi";
import { AvailabilityLine } from "./AvailabilityLine";
import { MessageQuote } from "./MessageQuote";
import { useDraftFiles } from "./useDraftFiles";

interface MessageComposerProps {
  room: RoomResponse;
  replyTo: MessageSummary | null;
  onClearReply: () => void;
  onSend: () => void;
}

export function MessageComposer({ room, replyTo, onClearReply, onSend }: MessageComposerProps) {
  const dispatch = useAppDispatch();
  const { data: members = [] } = useListRoomMembersQuery(room.id);
  const controller = useComposerDraft(room.id);
  const { value: draft, inputRef } = controller;
  const { files, picker, removeFile } = useDraftFiles(room.id);
  const errorMessage = validateTextLength(draft.text, fieldLimits.SendMessageRequest.text);
  const canSend = !errorMessage && (draft.text.trim() !== "" || files.length > 0);

  useEffect(() => {
    if (replyTo) inputRef.current?.focus();
  }, [replyTo, inputRef]);

  function sendDraft(): void {
    dispatch(queueMessages(room));
    onSend();
  }

  return (
    <>
      <CompactTextProvider>
        <AvailabilityLine members={members} />
      </CompactTextProvider>
      <MentionPicker
        controller={controller}
        candidates={members.filter((member) => member.isActive)}
      />
      <BottomBar>
        {replyTo && (
          <View style={styles.reply}>
            <View style={styles.quote}>
              <MessageQuote message={replyTo} />
            </View>
            <IconButton icon={XIcon} label="Cancel reply" onPress={onClearReply} />
          </View>
        )}
        {files.length > 0 && <AttachmentStrip files={files} onRemove={removeFile} />}
        <View style={styles.row}>
          <TileButton
            icon={PlusIcon}
            label="Add a photo or document"
            size={MIN_TOUCH_SIZE}
            onPress={picker.openSourceMenu}
          />
          <ComposerField
            controller={controller}
            label="Your message"
            placeholder="Write a message"
          />
          <TileButton
            icon={SendIcon}
            label="Send message"
            tone={canSend ? "primarySolid" : "slate"}
            size={MIN_TOUCH_SIZE}
            disabled={!canSend}
            onPress={sendDraft}
          />
        </View>
        <FieldError message={errorMessage} />
      </BottomBar>
      {picker.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  reply: { flexDirection: "row", alignItems: "center" },
  quote: { flex: 1 },
});
