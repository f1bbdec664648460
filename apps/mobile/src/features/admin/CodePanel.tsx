import CopyIcon from "lucide-react-native/icons/copy";
import ShareIcon from "lucide-react-native/icons/share";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { ButtonPair } from "../../components/ButtonPair";
import { copyText } from "../../components/copyText";
import { Text } from "../../components/Text";
import { formatCode } from "../../lib/codes";
import { spacing } from "../../theme/tokens";
import { shareMessage } from "./shareMessage";

interface CodePanelProps extends PropsWithChildren {
  code: string;
  caption: string;
  /** The text that Share sends. */
  message: string;
}

/** An invite or help code in large type, below `children`, with Copy and Share. */
export function CodePanel({ code, caption, message, children }: CodePanelProps) {
  return (
    <View style={styles.panel}>
      {children}
      <View style={styles.texts}>
        <Text selectable variant="display" align="center" style={styles.code}>
          {formatCode(code)}
        </Text>
        <Text variant="bodySmall" color="onSurfaceMuted" align="center">
          {caption}
        </Text>
      </View>
      <ButtonPair>
        <Button
          label="Copy"
          icon={CopyIcon}
          variant="secondary"
          onPress={() => copyText(code, "Code copied")}
        />
        <Button
          label="Share"
          icon={ShareIcon}
          variant="tonal"
          onPress={() => shareMessage(message)}
        />
      </ButtonPair>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, padding: spacing.lg },
  texts: { gap: spacing.xs },
  code: { letterSpacing: 3 },
});
