import { useNavigation } from "@react-navigation/native";
import BellRingIcon from "lucide-react-native/icons/bell-ring";

import { formatCount } from "../../lib/text";
import { useGetFollowUpCountQuery } from "../confirmations/followUpApi";
import { ShortcutCard } from "./ShortcutCard";

export function FollowUpCard() {
  const navigation = useNavigation();
  const postCount = useGetFollowUpCountQuery().data?.postCount;

  return (
    <ShortcutCard
      icon={BellRingIcon}
      title="Follow up"
      detail={describePostCount(postCount)}
      onPress={() => navigation.navigate("FollowUp")}
    />
  );
}

function describePostCount(postCount: number | undefined): string {
  if (postCount === undefined) return "Posts";
  return postCount > 0 ? formatCount(postCount, "post") : "All done";
}
