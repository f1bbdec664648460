import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMinute } from "date-fns/startOfMinute";
import type { LucideIcon } from "lucide-react-native";
import ClockIcon from "lucide-react-native/icons/clock";
import SunriseIcon from "lucide-react-native/icons/sunrise";
import SunsetIcon from "lucide-react-native/icons/sunset";

const MORNING_HOUR = 7;
const EVENING_HOUR = 18;

interface PrivateTimePreset {
  icon: LucideIcon;
  title: string;
  endTime: Date;
}

/** The end times after `now`. Hours are local, so a change to daylight saving time keeps them. */
export function listPrivateTimePresets(now: Date): PrivateTimePreset[] {
  const today = startOfDay(now);
  const tomorrow = addDays(today, 1);
  return [
    { icon: ClockIcon, title: "In 1 hour", endTime: startOfMinute(addHours(now, 1)) },
    { icon: SunriseIcon, title: "This morning", endTime: setHours(today, MORNING_HOUR) },
    { icon: SunsetIcon, title: "This evening", endTime: setHours(today, EVENING_HOUR) },
    { icon: SunriseIcon, title: "Tomorrow morning", endTime: setHours(tomorrow, MORNING_HOUR) },
  ].filter(({ endTime }) => endTime > now);
}
