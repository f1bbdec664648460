import { useNavigation } from "@react-navigation/native";
import StoreIcon from "lucide-react-native/icons/store";
import { type StyleProp, View, type ViewStyle } from "react-native";

import type { AdminOverview } from "../../api/schema";
import { useGetAdminOverviewQuery } from "./adminApi";
import { Callout } from "./Callout";
import { InviteManagerCallout } from "./invites/InviteManagerCallout";

export function isSetupIncomplete({ storeCount, unstaffedStore }: AdminOverview): boolean {
  return storeCount === 0 || !!unstaffedStore;
}

/** Leads an HQ admin to create a store and invite its manager. Renders nothing after that. */
export function SetupCallout({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const { data: overview } = useGetAdminOverviewQuery();
  if (!overview || !isSetupIncomplete(overview)) return null;

  if (overview.unstaffedStore) {
    return (
      <View style={style}>
        <InviteManagerCallout store={overview.unstaffedStore} />
      </View>
    );
  }

  return (
    <View style={style}>
      <Callout
        icon={StoreIcon}
        title="Set up your first store"
        message="Name it and invite its manager, who then brings in the team."
        action={{ label: "Create a store", onPress: () => navigation.navigate("NewStore") }}
      />
    </View>
  );
}
