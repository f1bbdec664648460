import { useNavigation } from "@react-navigation/native";
import BellRingIcon from "lucide-react-native/icons/bell-ring";

import { useGetFollowUpCountQuery } from "../confirmations/followUpApi";
import { describePostCount } from "./describePostCount";
import { ShortcutCard } from "./ShortcutCard";

export function FollowUpCard() {
  const navigation = useNavigation();
  const postCount = useGetFollowUpCountQuery().data?.postCount;

  return (
    <ShortcutCard
      icon={BellRingIcon}
      title="Follow up"
      detail={postCount === undefined ? "Posts" : describePostCount(postCount)}
      onPress={() => navigation.navigate("FollowUp")}
    />
  );
}
