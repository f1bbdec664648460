import CheckIcon from "lucide-react-native/icons/check";
import DoubleCheckIcon from "lucide-react-native/icons/check-check";
import { StyleSheet, View } from "react-native";

import type { MessageResponse } from "../../../api/schema";
import { IconText } from "../../../components/IconText";
import { spacing } from "../../../theme/tokens";
import { useGetReadCountQuery } from "../messagesApi";
import { MESSAGE_INDENT } from "./MessageLayout";

/** The status under the user's latest message. */
export function ReadCountRow({ message }: { message: MessageResponse }) {
  const { currentData } = useGetReadCountQuery({ roomId: message.roomId, messageId: message.id });
  const readCount = currentData?.readCount ?? 0;

  return (
    <View style={styles.row}>
      {readCount > 0 ? (
        <IconText icon={DoubleCheckIcon} text={`Read by ${readCount}`} color="primary" />
      ) : (
        <IconText icon={CheckIcon} text="Sent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: MESSAGE_INDENT, paddingTop: spacing.xxs },
});
