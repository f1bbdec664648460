import { isToday } from "date-fns/isToday";

import { formatDayAndTime, formatTime } from "../../lib/dates";

/** "at 8:30" for today, otherwise "yesterday, 8:30". */
export function formatReminderTime(time: string): string {
  return isToday(time) ? `at ${formatTime(time)}` : formatDayAndTime(time);
}
