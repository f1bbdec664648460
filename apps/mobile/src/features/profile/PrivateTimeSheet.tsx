import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import CalendarIcon from "lucide-react-native/icons/calendar";
import InfinityIcon from "lucide-react-native/icons/infinity";
import { useState } from "react";

import { MenuRow } from "../../components/MenuRow";
import { Sheet } from "../../components/Sheet";
import { DateTimeSheet } from "../../device/DateTimeSheet";
import { formatTime } from "../../lib/dates";
import { listPrivateTimePresets } from "./privateTimePresets";

const TITLE = "When does private time end?";

interface PrivateTimeSheetProps {
  currentEndTime: string | null;
  /** Receives null for private time without an end. */
  onSelect: (endTime: Date | null) => void;
  onClose: () => void;
}

export function PrivateTimeSheet({ currentEndTime, onSelect, onClose }: PrivateTimeSheetProps) {
  const [openedAt] = useState(() => new Date());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectEndTime(endTime: Date | null): void {
    onClose();
    onSelect(endTime);
  }

  if (isPickerOpen) {
    return (
      <DateTimeSheet
        title={TITLE}
        mode="datetime"
        initialValue={new Date(currentEndTime ?? startOfHour(addHours(openedAt, 2)))}
        onSelect={onSelect}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={TITLE} onClose={onClose}>
      {listPrivateTimePresets(openedAt).map(({ endTime, ...row }) => (
        <MenuRow
          key={row.title}
          {...row}
          value={formatTime(endTime)}
          trailingIcon={null}
          onPress={() => selectEndTime(endTime)}
        />
      ))}
      <MenuRow
        icon={CalendarIcon}
        title="Choose a date and time"
        onPress={() => setIsPickerOpen(true)}
      />
      <MenuRow
        icon={InfinityIcon}
        title="No end"
        trailingIcon={null}
        onPress={() => selectEndTime(null)}
      />
    </Sheet>
  );
}
