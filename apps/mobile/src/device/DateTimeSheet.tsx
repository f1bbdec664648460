import { isFuture } from "date-fns/isFuture";
import { type PropsWithChildren, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../components/Button";
import { FieldError } from "../components/FieldError";
import { Sheet } from "../components/Sheet";
import { spacing } from "../theme/tokens";
import { useAppServices } from "./appServices";
import type { DateTimeInputProps } from "./DeviceServices";

interface DateTimeSheetProps
  extends PropsWithChildren, Pick<DateTimeInputProps, "mode" | "maximumDate"> {
  title: string;
  initialValue: Date;
  onSelect: (value: Date) => void;
  onClose: () => void;
}

/** Asks for a future date or time with the platform's picker. `children` are further buttons. */
export function DateTimeSheet({
  title,
  mode,
  initialValue,
  maximumDate,
  onSelect,
  onClose,
  children,
}: DateTimeSheetProps) {
  const { DateTimeInput } = useAppServices().device;
  const [openedAt] = useState(() => new Date());
  const [value, setValue] = useState(initialValue);
  const isPast = mode === "datetime" && !isFuture(value);

  function submitValue(): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.content}>
        <DateTimeInput
          mode={mode}
          value={value}
          minimumDate={openedAt}
          maximumDate={maximumDate}
          onChange={setValue}
        />
        {isPast && <FieldError message="Choose a time in the future." />}
        <Button label="Done" disabled={isPast} onPress={submitValue} />
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
