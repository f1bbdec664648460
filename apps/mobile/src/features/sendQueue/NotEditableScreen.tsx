import { useNavigation } from "@react-navigation/native";
import SendIcon from "lucide-react-native/icons/send";

import { EmptyView } from "../../components/EmptyView";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";

/** Replaces the editor of an item that the queue started to send before the editor opened. */
export function NotEditableScreen() {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Edit before sending" dismissButton="close" />}>
      <EmptyView
        icon={SendIcon}
        title="Already on its way"
        message="Kairan started sending this before you could change it."
        action={{ label: "Go back", onPress: navigation.goBack }}
      />
    </Screen>
  );
}
