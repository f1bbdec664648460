import AtSignIcon from "lucide-react-native/icons/at-sign";
import { StyleSheet, View } from "react-native";

import { BottomBar } from "../../components/BottomBar";
import { IconButton } from "../../components/IconButton";
import { spacing } from "../../theme/tokens";
import { FILE_SOURCES } from "../attachments/useFilePicker";
import { useFilesField } from "./useFilesField";

/** Stays above the keyboard. */
export function EditorToolbar({ onMention }: { onMention: () => void }) {
  const { pickFiles, sheets } = useFilesField();

  return (
    <BottomBar>
      <View style={styles.buttons}>
        {FILE_SOURCES.map(({ source, icon, title }) => (
          <IconButton key={source} icon={icon} label={title} onPress={() => pickFiles(source)} />
        ))}
        <IconButton icon={AtSignIcon} label="Mention someone" onPress={onMention} />
      </View>
      {sheets}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // The touch areas of the buttons replace the bar's padding.
  buttons: { flexDirection: "row", gap: spacing.xs, margin: -spacing.sm },
});
