import { useNavigation } from "@react-navigation/native";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { HeaderBar } from "./HeaderBar";
import { HeaderIconButton } from "./HeaderIconButton";
import { Text } from "./Text";

const DISMISS_BUTTONS = {
  back: { icon: ChevronLeftIcon, label: "Back" },
  close: { icon: XIcon, label: "Close" },
};

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  dismissButton?: keyof typeof DISMISS_BUTTONS;
  action?: ReactNode;
  below?: ReactNode;
}

/** The header of a screen that is pushed over the tabs. */
export function ScreenHeader({
  title,
  subtitle,
  dismissButton = "back",
  action,
  below,
}: ScreenHeaderProps) {
  const navigation = useNavigation();

  return (
    <HeaderBar below={below}>
      <HeaderIconButton {...DISMISS_BUTTONS[dismissButton]} onPress={navigation.goBack} />
      <View style={styles.titles}>
        {!!title && (
          <Text role="heading" variant="title" color="onHeader" numberOfLines={1}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
