import { useWindowDimensions, View, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { HeaderBar } from "../../components/HeaderBar";
import { Logo } from "../../components/Logo";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/tokens";

const MIN_WINDOW_HEIGHT_FOR_HERO = 560;
const MIN_WINDOW_HEIGHT_FOR_DESCRIPTION = 720;

/** The welcome above the sign-in form. It shrinks to one row when the form needs the space. */
export function SignInHero() {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / fontScale;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  if (isKeyboardVisible || scaledHeight < MIN_WINDOW_HEIGHT_FOR_HERO) {
    return (
      <HeaderBar>
        <Logo size={36} />
        <Text role="heading" variant="headline" color="onHeader">
          Kairan
        </Text>
      </HeaderBar>
    );
  }

  return (
    <HeaderBar
      below={
        <View style={[styles.hero, { minHeight: height / 3 }]}>
          <Logo size={64} />
          <Text role="heading" variant="display" color="onHeader" style={styles.slogan}>
            {"Every shift,\non the same page."}
          </Text>
          {scaledHeight >= MIN_WINDOW_HEIGHT_FOR_DESCRIPTION && (
            <Text variant="bodyLarge" color="onHeaderMuted">
              Kairan keeps store news and team talk in one place, away from your personal chats.
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: "flex-end",
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xl,
  },
  slogan: { marginTop: spacing.sm, fontSize: 30, lineHeight: 36 },
});
