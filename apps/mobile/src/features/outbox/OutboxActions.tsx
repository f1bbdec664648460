import { useNavigation } from "@react-navigation/native";
import RotateCwIcon from "lucide-react-native/icons/rotate-cw";
import TrashIcon from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { PromptSheet } from "../../components/PromptSheet";
import { useAppDispatch } from "../../device/appServices";
import { spacing } from "../../theme/tokens";
import type { QueueItem } from "../sendQueue/queueItem";
import { discardItem } from "../sendQueue/queueThunks";
import { itemRetried } from "../sendQueue/sendQueueSlice";

export function OutboxActions({ item }: { item: QueueItem }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canRetry = item.status === "failed" || item.status === "delayed";
  // The server answers a known `clientId` with its first copy, and would ignore the edit.
  const canEdit = item.kind !== "confirmation" && item.status !== "sending" && !item.mayBeDelivered;
  const editorName = item.kind === "post" ? "EditQueuedPost" : "EditQueuedText";

  return (
    <View style={styles.actions}>
      {canRetry && (
        <Button
          label="Retry"
          icon={RotateCwIcon}
          variant="tonal"
          size="small"
          onPress={() => dispatch(itemRetried(item.id))}
        />
      )}
      {canEdit && (
        <Button
          label="Edit"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate(editorName, { itemId: item.id })}
        />
      )}
      <Button
        label="Discard"
        variant="secondary"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PromptSheet
          icon={TrashIcon}
          tone="error"
          title={`Discard this ${item.kind}?`}
          message={
            item.mayBeDelivered
              ? "Kairan will stop trying to send it. An earlier try may already have arrived."
              : "It hasn't been sent, and will be gone from this phone."
          }
          acceptLabel={`Discard ${item.kind}`}
          cancelLabel="Keep it"
          onAccept={() => dispatch(discardItem(item.id))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
});
