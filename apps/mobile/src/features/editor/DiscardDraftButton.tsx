import TrashIcon from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { PromptSheet } from "../../components/PromptSheet";

export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.container}>
      <Button
        label="Discard draft"
        icon={TrashIcon}
        variant="secondary"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PromptSheet
          icon={TrashIcon}
          tone="error"
          title="Discard this draft?"
          message="Its text and attachments will be gone from Kairan."
          acceptLabel="Discard"
          cancelLabel="Keep editing"
          onAccept={onDiscard}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "center", marginTop: "auto" },
});
