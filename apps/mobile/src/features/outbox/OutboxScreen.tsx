import { useNavigation } from "@react-navigation/native";
import SendIcon from "lucide-react-native/icons/send";
import { FlatList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import { EmptyView } from "../../components/EmptyView";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { selectQueueItems } from "../sendQueue/sendQueueSlice";
import { OutboxRow } from "./OutboxRow";
import { selectOutboxSummary } from "./outboxSelectors";

export function OutboxScreen() {
  const navigation = useNavigation();
  const items = useSelector(selectQueueItems);
  const summary = useSelector(selectOutboxSummary);
  const paddingBottom = useSafeAreaInsets().bottom;

  return (
    <Screen header={<ScreenHeader title="Outbox" subtitle={summary} />}>
      <OfflineBanner text="Offline – saved on this phone" />
      {items.length > 0 ? (
        <FlatList
          data={items}
          renderItem={({ item }) => <OutboxRow item={item} />}
          contentContainerStyle={{ paddingBottom }}
        />
      ) : (
        <EmptyView
          icon={SendIcon}
          title="Everything is sent"
          message="What you write without a signal waits here, and goes out when you're back online."
          action={{ label: "Back to Home", onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
