import CheckIcon from "lucide-react-native/icons/check";
import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { radius } from "../theme/tokens";
import { Icon } from "./Icon";

/** Decorative: the row around it has the role and the checked state. */
export function RoundCheck({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, isChecked && styles.checkedCircle]}>
      {isChecked && <Icon icon={CheckIcon} size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.onSurfaceMuted,
    borderRadius: radius.pill,
  },
  checkedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
