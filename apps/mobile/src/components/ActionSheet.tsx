import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { MenuRow, type MenuRowProps } from "./MenuRow";
import { Quote, type QuoteProps } from "./Quote";
import { Sheet } from "./Sheet";

interface ActionSheetProps {
  title?: string;
  /** The message or comment to which `actions` apply. */
  quote?: QuoteProps;
  /** A false entry is skipped, so that an action can be written as `isAllowed && { … }`. */
  actions: (MenuRowProps | false)[];
  onClose: () => void;
}

/** A menu that closes itself before it runs the chosen action. */
export function ActionSheet({ title, quote, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {quote && (
        <View style={styles.quote}>
          <Quote {...quote} />
        </View>
      )}
      {actions
        .filter((action) => action !== false)
        .map((action, index) => (
          <MenuRow
            key={index}
            trailingIcon={null}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
