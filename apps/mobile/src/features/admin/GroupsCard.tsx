import { useNavigation } from "@react-navigation/native";
import ShapesIcon from "lucide-react-native/icons/shapes";
import StoreIcon from "lucide-react-native/icons/store";
import TagIcon from "lucide-react-native/icons/tag";

import type { AdminOverview, CurrentUser } from "../../api/schema";
import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { formatNumber } from "../../lib/text";

export function GroupsCard({ overview, user }: { overview: AdminOverview; user: CurrentUser }) {
  const navigation = useNavigation();
  const isHqAdmin = user.role === "hq_admin";
  const homeStoreParams = { groupId: user.homeStoreId };

  function openTags(): void {
    if (isHqAdmin || overview.freeGroupCount > 0) navigation.navigate("TagGroups");
    else navigation.navigate("ManageTags", homeStoreParams);
  }

  return (
    <Card title="Groups">
      {isHqAdmin ? (
        <MenuRow
          icon={StoreIcon}
          title="Stores"
          value={formatNumber(overview.storeCount)}
          onPress={() => navigation.navigate("Stores")}
        />
      ) : (
        <MenuRow
          icon={StoreIcon}
          title="Store and help code"
          onPress={() => navigation.navigate("GroupSettings", homeStoreParams)}
        />
      )}
      <MenuRow
        icon={ShapesIcon}
        title="Free groups"
        value={formatNumber(overview.freeGroupCount)}
        onPress={() => navigation.navigate("FreeGroups")}
      />
      <MenuRow icon={TagIcon} title="Tags" onPress={openTags} />
    </Card>
  );
}
