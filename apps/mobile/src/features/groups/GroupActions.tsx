import { useNavigation } from "@react-navigation/native";
import HandshakeIcon from "lucide-react-native/icons/handshake";
import PlusIcon from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { MenuRow } from "../../components/MenuRow";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";

/** The switcher's rows that add a group. Each calls `onOpen` before it opens its screen. */
export function GroupActions({ onOpen }: { onOpen: () => void }) {
  const navigation = useNavigation();
  const styles = useStyles();

  function openScreen(name: "JoinHelpStore" | "NewFreeGroup"): void {
    onOpen();
    navigation.navigate(name);
  }

  return (
    <View style={styles.actions}>
      <MenuRow
        icon={HandshakeIcon}
        title="Join a help store"
        trailingIcon={null}
        onPress={() => openScreen("JoinHelpStore")}
      />
      <MenuRow
        icon={PlusIcon}
        title="New free group"
        trailingIcon={null}
        onPress={() => openScreen("NewFreeGroup")}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  actions: { paddingTop: spacing.xs, borderTopWidth: 1, borderColor: colors.outline },
}));
