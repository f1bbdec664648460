import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import ClockIcon from "lucide-react-native/icons/clock";
import { useSelector } from "react-redux";

import { IconText } from "../../components/IconText";
import { selectIsOnline } from "../connectivity/connectivitySlice";
import type { QueueItem } from "./queueItem";

interface QueueStatusTextProps {
  item: QueueItem;
  offlineText?: string;
}

export function QueueStatusText({
  item,
  offlineText = "Will send when you're back online",
}: QueueStatusTextProps) {
  const isOnline = useSelector(selectIsOnline);

  if (item.errorMessage) {
    return (
      <IconText icon={CircleAlertIcon} text={`Not sent. ${item.errorMessage}`} color="error" />
    );
  }
  return <IconText icon={ClockIcon} text={isOnline ? describeProgress(item) : offlineText} />;
}

function describeProgress(item: QueueItem): string {
  if (item.status === "delayed") return "No answer yet. Trying again soon";
  if (item.status !== "sending") return "Waiting to send";
  const fileNumber = item.attachmentIds.length + 1;
  return fileNumber > item.files.length
    ? "Sending…"
    : `Sending file ${fileNumber} of ${item.files.length}…`;
}
