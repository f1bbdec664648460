import { View } from "react-native";

import type { MessageSummary } from "../../../api/schema";
import { Text } from "../../../components/Text";
import { createStyles } from "../../../theme/createStyles";
import { spacing } from "../../../theme/tokens";
import { summarizeContent } from "../roomTexts";

/** `message` is null if it was deleted, or written before the user joined. */
export function MessageQuote({ message }: { message: MessageSummary | null }) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      {message && (
        <Text variant="label" color="onSurfaceMuted" numberOfLines={1}>
          {message.sender.displayName}
        </Text>
      )}
      <Text variant="bodySmall" color="onSurfaceMuted" numberOfLines={2}>
        {message
          ? summarizeContent(message.text, message.attachment)
          : "The original message isn't available"}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderColor: colors.outline },
}));
