import { useNavigation } from "@react-navigation/native";
import CopyIcon from "lucide-react-native/icons/copy";
import KeyRoundIcon from "lucide-react-native/icons/key-round";

import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { copyText } from "../../components/copyText";
import { IconTile } from "../../components/IconTile";
import { ScrollContent } from "../../components/ScrollContent";
import { Text } from "../../components/Text";
import { createStyles } from "../../theme/createStyles";
import { radius, spacing } from "../../theme/tokens";

export function ApiKeySecretView({ secret }: { secret: string }) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <>
      <ScrollContent>
        <IconTile icon={KeyRoundIcon} tone="primary" size={56} />
        <Text role="heading" variant="headline">
          Copy your key now
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant">
          Kairan shows it only this once. Give it to whoever sets up the tool, and keep it as
          private as a password.
        </Text>
        <Text selectable variant="bodyLarge" weight="medium" style={styles.secret}>
          {secret}
        </Text>
      </ScrollContent>
      <BottomBar>
        <Button label="Copy key" icon={CopyIcon} onPress={() => copyText(secret, "Key copied")} />
        <Button label="Done" variant="secondary" onPress={navigation.goBack} />
      </BottomBar>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  secret: {
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
