import * as Haptics from "expo-haptics";
import CheckIcon from "lucide-react-native/icons/check";

import type { PostResponse } from "../../api/schema";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { formatDayAndTime } from "../../lib/dates";
import { getFirstName } from "../../lib/text";
import { useConfirmPostMutation } from "./confirmationsApi";

export function ConfirmBar({ post }: { post: PostResponse }) {
  const [confirmPost] = useConfirmPostMutation();

  function submitConfirmation(): void {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    void confirmPost({ postId: post.id, postVersion: post.version });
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
      <Text variant="caption" color="onSurfaceMuted" align="center" aria-live="polite">
        {post.confirmedAt
          ? `Confirmed ${formatDayAndTime(post.confirmedAt)}`
          : `${getFirstName(post.author.displayName)} will see that this reached you.`}
      </Text>
    </BottomBar>
  );
}
