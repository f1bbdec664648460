import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";

import { useTheme } from "../theme/useTheme";
import type { DateTimeInputProps } from "./DeviceServices";

export function IosDateTimeInput({ onChange, ...props }: DateTimeInputProps) {
  const { colors, dark } = useTheme();
  return (
    <DateTimePicker
      {...props}
      display="inline"
      accentColor={colors.primary}
      themeVariant={dark ? "dark" : "light"}
      onValueChange={(_, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
