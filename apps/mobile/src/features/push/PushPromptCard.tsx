import { View } from "react-native";
import { useSelector } from "react-redux";

import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { useAppDispatch } from "../../device/appServices";
import { createStyles } from "../../theme/createStyles";
import { radius, spacing } from "../../theme/tokens";
import { pushPromptDismissed, selectShowsPushPrompt } from "./pushSlice";
import { requestPushPermission } from "./pushThunks";

/** Explains push before the system prompt, which iOS shows only once. */
export function PushPromptCard() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  if (!useSelector(selectShowsPushPrompt)) return null;

  return (
    <View style={styles.card}>
      <Text role="heading" variant="title">
        Never miss a notice
      </Text>
      <Text color="onSurfaceVariant">
        Get an alert for posts to confirm, mentions and messages. Private time keeps them quiet.
      </Text>
      <View style={styles.buttons}>
        <Button
          label="Turn on alerts"
          size="small"
          onPress={() => dispatch(requestPushPermission())}
        />
        <Button
          label="Not now"
          variant="tonal"
          size="small"
          onPress={() => dispatch(pushPromptDismissed())}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.sm },
}));
