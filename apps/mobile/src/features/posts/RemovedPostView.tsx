import { useNavigation } from "@react-navigation/native";
import TrashIcon from "lucide-react-native/icons/trash";

import { EmptyView } from "../../components/EmptyView";

export function RemovedPostView() {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={TrashIcon}
      tone="slate"
      title="This post was removed"
      message="Its text, files and comments are gone for everyone."
      action={{ label: "Go back", onPress: navigation.goBack }}
    />
  );
}
