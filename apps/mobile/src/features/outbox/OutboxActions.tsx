import { useNavigation } from "@react-navigation/native";
import RotateCwIcon from "lucide-react-native/icons/rotate-cw";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { DiscardButton } from "../../components/DiscardButton";
import { useAppDispatch } from "../../device/appServices";
import { spacing } from "../../theme/tokens";
import { canEditItem, type QueueItem } from "../sendQueue/queueItem";
import { discardItem } from "../sendQueue/queueThunks";
import { itemRetried } from "../sendQueue/sendQueueSlice";

export function OutboxActions({ item }: { item: QueueItem }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const canRetry = item.status === "failed" || item.status === "delayed";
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
      {canEditItem(item) && (
        <Button
          label="Edit"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate(editorName, { itemId: item.id })}
        />
      )}
      <DiscardButton
        label="Discard"
        prompt={{
          title: `Discard this ${item.kind}?`,
          message: item.mayBeDelivered
            ? "Kairan will stop trying to send it. An earlier try may already have arrived."
            : "It hasn't been sent, and will be gone from this phone.",
          acceptLabel: `Discard ${item.kind}`,
          cancelLabel: "Keep it",
        }}
        onDiscard={() => dispatch(discardItem(item.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
});
