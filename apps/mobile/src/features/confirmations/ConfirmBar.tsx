import * as Haptics from "expo-haptics";
import CheckIcon from "lucide-react-native/icons/check";
import { useSelector } from "react-redux";

import type { PostResponse } from "../../api/schema";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { useAppDispatch } from "../../device/appServices";
import { formatDayAndTime } from "../../lib/dates";
import { getFirstName } from "../../lib/text";
import { selectIsOnline } from "../connectivity/connectivitySlice";
import { useQueueItems } from "../sendQueue/useQueueItems";
import { queueConfirmation } from "./confirmationSender";

export function ConfirmBar({ post }: { post: PostResponse }) {
  const dispatch = useAppDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [queuedItem] = useQueueItems("confirmation", post.id);

  function submitConfirmation(): void {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    dispatch(queueConfirmation(post));
  }

  function describeConfirmation(): string {
    if (queuedItem?.errorMessage) return queuedItem.errorMessage;
    if (queuedItem && !isOnline) return "Saved. Will send when you're back online.";
    if (queuedItem) return "Sending…";
    if (post.confirmedAt) return `Confirmed ${formatDayAndTime(post.confirmedAt)}`;
    return `${getFirstName(post.author.displayName)} will see that this reached you.`;
  }

  return (
    <BottomBar>
      <Button
        label="I confirmed"
        icon={CheckIcon}
        variant={post.confirmedAt ? "tonal" : "primary"}
        disabled={post.confirmedAt !== null}
        onPress={submitConfirmation}
      />
      <Text
        variant="caption"
        color={queuedItem?.errorMessage ? "error" : "onSurfaceMuted"}
        align="center"
        aria-live="polite"
      >
        {describeConfirmation()}
      </Text>
    </BottomBar>
  );
}
