import { isAfter } from "date-fns/isAfter";
import ClockIcon from "lucide-react-native/icons/clock";

import { IconText } from "../../components/IconText";
import { formatDayAndTime } from "../../lib/dates";
import { useCurrentTime } from "../../lib/useCurrentTime";

export function DueTime({ dueAt }: { dueAt: string }) {
  const currentTime = useCurrentTime();
  if (isAfter(currentTime, dueAt)) {
    return <IconText icon={ClockIcon} text={`Was due ${formatDayAndTime(dueAt)}`} color="error" />;
  }
  return <IconText icon={ClockIcon} text={`Due ${formatDayAndTime(dueAt)}`} color="warning" />;
}
