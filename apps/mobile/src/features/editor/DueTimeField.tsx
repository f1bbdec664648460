import { addDays } from "date-fns/addDays";
import { startOfHour } from "date-fns/startOfHour";
import ClockIcon from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useController } from "react-hook-form";

import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { RowChevron } from "../../components/RowChevron";
import { Text } from "../../components/Text";
import { DateTimeSheet } from "../../device/DateTimeSheet";
import { formatDayAndTime } from "../../lib/dates";
import { capitalizeText } from "../../lib/text";
import { useHasLargeText } from "../../theme/useHasLargeText";
import type { PostFormValues } from "./postForm";

export function DueTimeField() {
  const { field } = useController<PostFormValues, "confirmDueAt">({ name: "confirmDueAt" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const dueAt = field.value;

  function removeDueTime(): void {
    field.onChange(null);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        title="Confirm by"
        leading={!hasLargeText && <IconTile icon={ClockIcon} tone="slate" size={36} />}
        accessory={
          <Text color="onSurfaceVariant">
            {dueAt ? capitalizeText(formatDayAndTime(dueAt)) : "Any time"}
          </Text>
        }
        trailing={<RowChevron />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateTimeSheet
          title="Confirm by"
          mode="datetime"
          initialValue={dueAt ? new Date(dueAt) : startOfHour(addDays(new Date(), 1))}
          onSelect={(date) => field.onChange(date.toISOString())}
          onClose={() => setIsSheetOpen(false)}
        >
          {dueAt && <Button label="No due time" variant="secondary" onPress={removeDueTime} />}
        </DateTimeSheet>
      )}
    </>
  );
}
