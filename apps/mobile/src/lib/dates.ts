import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { getCalendars } from "expo-localization";

import { capitalizeText } from "./text";

type DateInput = Date | string;

const DAYS_PER_WEEK = 7;
const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

/** "17:00" or "5:00 PM", by the phone's clock setting. */
export function formatTime(date: DateInput): string {
  return format(date, getCalendars()[0].uses24hourClock === false ? "h:mm a" : "H:mm");
}

/** "today", "Wednesday" within a week, otherwise "2 Jan". For use inside a sentence. */
export function formatDay(date: DateInput): string {
  const dayOffset = differenceInCalendarDays(date, new Date());
  if (Math.abs(dayOffset) < DAYS_PER_WEEK) {
    return ADJACENT_DAY_NAMES[dayOffset] ?? format(date, "EEEE");
  }
  // The no-break space keeps the day and the month on one line.
  return format(date, isThisYear(date) ? "d\u00a0MMM" : "d\u00a0MMM yyyy");
}

/** "today, 17:00". For use inside a sentence. */
export function formatDayAndTime(date: DateInput): string {
  return `${formatDay(date)}, ${formatTime(date)}`;
}

/** "18:00" for today, otherwise "tomorrow, 7:00". */
export function formatTimeInSentence(date: DateInput): string {
  return isToday(date) ? formatTime(date) : formatDayAndTime(date);
}

/** "8:05" for today, otherwise "Yesterday, 21:48". */
export function formatTimestamp(date: DateInput): string {
  return capitalizeText(formatTimeInSentence(date));
}

/** "8:05", "Yesterday", "Thu" or "2 Jan". For the end of a list row. */
export function formatShortTimestamp(date: DateInput): string {
  const ageInDays = differenceInCalendarDays(new Date(), date);
  if (ageInDays === 0) return formatTime(date);
  if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) return format(date, "EEE");
  return capitalizeText(formatDay(date));
}
