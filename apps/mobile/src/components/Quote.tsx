import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { spacing } from "../theme/tokens";
import { Text } from "./Text";

export interface QuoteProps {
  authorName?: string;
  text: string;
}

/** The first lines of a message or comment. */
export function Quote({ authorName, text }: QuoteProps) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      {!!authorName && (
        <Text variant="label" color="onSurfaceMuted" numberOfLines={1}>
          {authorName}
        </Text>
      )}
      <Text variant="bodySmall" color="onSurfaceMuted" numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderColor: colors.outline },
}));
