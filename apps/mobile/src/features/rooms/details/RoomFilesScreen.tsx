import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { isSameDay } from "date-fns/isSameDay";
import ImagesIcon from "lucide-react-native/icons/images";
import { StyleSheet, View } from "react-native";

import { usePageItems } from "../../../api/pagination";
import type { AttachmentResponse, MessageResponse } from "../../../api/schema";
import { EmptyView } from "../../../components/EmptyView";
import { QueryList } from "../../../components/QueryList";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SectionTitle } from "../../../components/SectionTitle";
import { formatDay } from "../../../lib/dates";
import { capitalizeText } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { AttachmentList } from "../../attachments/AttachmentList";
import { OfflineBanner } from "../../connectivity/OfflineBanner";
import { useListRoomFilesInfiniteQuery } from "../messagesApi";

/** Consecutive files that one person shared on one day. */
interface FileGroup extends Pick<MessageResponse, "id" | "sender" | "sentAt"> {
  files: AttachmentResponse[];
}

function groupFiles(messages: MessageResponse[]): FileGroup[] {
  const groups: FileGroup[] = [];
  for (const { id, sender, sentAt, attachment } of messages) {
    if (!attachment) continue;
    const lastGroup = groups.at(-1);
    if (lastGroup?.sender.id === sender.id && isSameDay(lastGroup.sentAt, sentAt)) {
      lastGroup.files.push(attachment);
    } else {
      groups.push({ id, sender, sentAt, files: [attachment] });
    }
  }
  return groups;
}

export function RoomFilesScreen({ route }: StaticScreenProps<{ roomId: string }>) {
  const navigation = useNavigation();
  const filesQuery = useListRoomFilesInfiniteQuery(route.params.roomId);
  const messages = usePageItems(filesQuery);

  return (
    <Screen header={<ScreenHeader title="Photos and files" />}>
      <OfflineBanner text="Offline – showing the saved list" />
      <QueryList
        query={filesQuery}
        items={messages && groupFiles(messages)}
        renderItem={({ item: { sender, sentAt, files } }) => (
          <View style={styles.group}>
            <SectionTitle title={sender.displayName} detail={capitalizeText(formatDay(sentAt))} />
            <AttachmentList files={files} />
          </View>
        )}
        emptyView={
          <EmptyView
            icon={ImagesIcon}
            title="Nothing shared yet"
            message="Photos and documents that anyone sends in this room are collected here."
            action={{ label: "Go back", onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
});
