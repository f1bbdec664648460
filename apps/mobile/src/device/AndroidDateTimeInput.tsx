import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import CalendarIcon from "lucide-react-native/icons/calendar";
import ClockIcon from "lucide-react-native/icons/clock";

import { Card } from "../components/Card";
import { MenuRow } from "../components/MenuRow";
import { formatDay, formatTime } from "../lib/dates";
import { capitalizeText } from "../lib/text";
import type { DateTimeInputProps } from "./DeviceServices";

/** Android has no combined picker, so the date and the time each open their own dialog. */
export function AndroidDateTimeInput({ mode, onChange, ...props }: DateTimeInputProps) {
  function openDialog(dialogMode: "date" | "time"): void {
    DateTimePickerAndroid.open({
      ...props,
      mode: dialogMode,
      onValueChange: (_, date) => onChange(date),
    });
  }

  return (
    <Card>
      <MenuRow
        icon={CalendarIcon}
        title="Date"
        value={capitalizeText(formatDay(props.value))}
        onPress={() => openDialog("date")}
      />
      {mode === "datetime" && (
        <MenuRow
          icon={ClockIcon}
          title="Time"
          value={formatTime(props.value)}
          onPress={() => openDialog("time")}
        />
      )}
    </Card>
  );
}
