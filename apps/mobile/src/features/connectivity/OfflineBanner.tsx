import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { Text } from "../../components/Text";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { selectIsOnline } from "./connectivitySlice";

/** The strip below a screen's header while the server is unreachable. */
export function OfflineBanner({ text = "Offline – showing saved posts" }: { text?: string }) {
  const { foreground, background } = useTheme().tones.slate;
  if (useSelector(selectIsOnline)) return null;

  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: background }]}>
      <CloudOffIcon size={15} color={foreground} />
      <Text
        variant="bodySmall"
        weight="medium"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.text, { color: foreground }]}
      >
        {text}
      </Text>
    </View>
  );
}

/** The offline banner of a screen whose changes cannot wait in the send queue. */
export function ReadOnlyBanner() {
  return <OfflineBanner text="Offline – changes need a connection" />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
