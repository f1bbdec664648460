import type { DateTimeInputProps } from "@kairan/mobile/src/device/DeviceServices";
import { fontFamilies, radius, spacing } from "@kairan/mobile/src/theme/tokens";
import { useTheme } from "@kairan/mobile/src/theme/useTheme";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

const INPUT_FORMATS = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimeInput({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps) {
  const { colors, dark } = useTheme();
  const { type, pattern } = INPUT_FORMATS[mode];
  const style = {
    padding: spacing.lg,
    border: `1px solid ${colors.outline}`,
    borderRadius: radius.control,
    background: colors.surface,
    color: colors.onSurface,
    colorScheme: dark ? "dark" : "light",
    font: `16px ${fontFamilies.regular}`,
  };

  return (
    <input
      type={type}
      aria-label={mode === "date" ? "Date" : "Date and time"}
      defaultValue={lightFormat(value, pattern)}
      min={lightFormat(minimumDate, pattern)}
      max={maximumDate && lightFormat(maximumDate, pattern)}
      onChange={(event) => event.target.value && onChange(parseISO(event.target.value))}
      style={style}
    />
  );
}
