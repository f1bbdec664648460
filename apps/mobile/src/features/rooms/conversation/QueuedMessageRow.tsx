import { useNavigation } from "@react-navigation/native";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import ClockIcon from "lucide-react-native/icons/clock";
import CopyIcon from "lucide-react-native/icons/copy";
import SendIcon from "lucide-react-native/icons/send";
import { useState } from "react";
import { useSelector } from "react-redux";

import { ActionSheet } from "../../../components/ActionSheet";
import { copyText } from "../../../components/copyText";
import { IconText } from "../../../components/IconText";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useAppDispatch } from "../../../device/appServices";
import { spacing } from "../../../theme/tokens";
import { useGetCurrentUserQuery } from "../../auth/authApi";
import { selectIsOnline } from "../../connectivity/connectivitySlice";
import type { QueueItem } from "../../sendQueue/queueItem";
import { itemRetried } from "../../sendQueue/sendQueueSlice";
import { summarizeContent } from "../roomTexts";
import { MessageLayout } from "./MessageLayout";
import { MessageQuote } from "./MessageQuote";

interface QueuedMessageRowProps {
  item: QueueItem<"message">;
  startsGroup: boolean;
}

export function QueuedMessageRow({ item, startsGroup }: QueuedMessageRowProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { data: sender } = useGetCurrentUserQuery();
  const isOnline = useSelector(selectIsOnline);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!sender) return null;

  const { text, createdAt, files, payload } = item;
  const file = files[0] ?? null;
  const hasFailed = item.status === "failed";
  const retryItem = () => dispatch(itemRetried(item.id));

  return (
    <>
      <MessageLayout
        message={{ sender, text, sentAt: createdAt, mentions: payload.mentions }}
        file={file}
        startsGroup={startsGroup}
        quote={payload.replyTo && <MessageQuote message={payload.replyTo} />}
        textColor="onSurfaceMuted"
        onPress={hasFailed ? retryItem : undefined}
        onOpenMenu={() => setIsMenuOpen(true)}
      >
        {hasFailed ? (
          <Touchable hitSlop={spacing.lg} onPress={retryItem}>
            <IconText icon={CircleAlertIcon} text="Not sent. Tap to retry" color="error" />
          </Touchable>
        ) : (
          <IconText
            icon={ClockIcon}
            text={isOnline ? "Sending…" : "Sending when you're back online"}
          />
        )}
        {hasFailed && !item.mayBeDelivered && (
          <Text variant="caption" color="error">
            {item.errorMessage}
          </Text>
        )}
      </MessageLayout>
      {isMenuOpen && (
        <ActionSheet
          quote={{ authorName: sender.displayName, text: summarizeContent(text, file) }}
          actions={[
            text !== "" && { icon: CopyIcon, title: "Copy text", onPress: () => copyText(text) },
            {
              icon: SendIcon,
              title: "Edit or discard in the Outbox",
              onPress: () => navigation.navigate("Outbox"),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
