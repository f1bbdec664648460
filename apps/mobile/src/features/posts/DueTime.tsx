import { isPast } from "date-fns/isPast";
import ClockIcon from "lucide-react-native/icons/clock";

import { IconText } from "../../components/IconText";
import { formatDayAndTime } from "../../lib/dates";

export function DueTime({ dueAt }: { dueAt: string }) {
  if (isPast(dueAt)) {
    return <IconText icon={ClockIcon} text={`Was due ${formatDayAndTime(dueAt)}`} color="error" />;
  }
  return <IconText icon={ClockIcon} text={`Due ${formatDayAndTime(dueAt)}`} color="warning" />;
}
