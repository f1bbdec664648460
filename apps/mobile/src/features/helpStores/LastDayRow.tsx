import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";
import CalendarIcon from "lucide-react-native/icons/calendar";
import { useState } from "react";

import { MenuRow } from "../../components/MenuRow";
import { DateTimeSheet } from "../../device/DateTimeSheet";
import { formatDay } from "../../lib/dates";
import { capitalizeText } from "../../lib/text";

export const MAX_HELP_DAY_COUNT = 30;

interface LastDayRowProps {
  expiresAt: string;
  onChange: (expiresAt: string) => void;
}

/** Chooses the day at whose end, in the phone's time zone, a help membership expires. */
export function LastDayRow({ expiresAt, onChange }: LastDayRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={CalendarIcon}
        title="Last day"
        value={capitalizeText(formatDay(expiresAt))}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateTimeSheet
          title="Last day"
          mode="date"
          initialValue={new Date(expiresAt)}
          // Today is the first day.
          maximumDate={addDays(new Date(), MAX_HELP_DAY_COUNT - 1)}
          onSelect={(date) => onChange(endOfDay(date).toISOString())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
