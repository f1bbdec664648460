import { useNavigation } from "@react-navigation/native";
import SendIcon from "lucide-react-native/icons/send";
import { useSelector } from "react-redux";

import { selectFailedItemCount, selectOutboxSummary } from "../outbox/outboxSelectors";
import { ShortcutCard } from "./ShortcutCard";

export function OutboxCard() {
  const navigation = useNavigation();
  const summary = useSelector(selectOutboxSummary);
  const failedCount = useSelector(selectFailedItemCount);

  return (
    <ShortcutCard
      icon={SendIcon}
      title="Outbox"
      detail={summary}
      highlightColor={failedCount > 0 ? "error" : undefined}
      onPress={() => navigation.navigate("Outbox")}
    />
  );
}
