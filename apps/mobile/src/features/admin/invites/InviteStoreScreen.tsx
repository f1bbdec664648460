import type { StaticScreenProps } from "@react-navigation/native";

import { useStackNavigation } from "../../../components/useStackNavigation";
import { GroupListScreen } from "../groups/GroupListScreen";
import { NoStoresView } from "../groups/NoStoresView";

/** Chooses the store of the invite in the form beneath this screen. */
export function InviteStoreScreen({ route }: StaticScreenProps<{ storeId?: string }>) {
  const navigation = useStackNavigation();
  return (
    <GroupListScreen
      title="Choose a store"
      filter={{ type: "store", archived: false }}
      emptyView={<NoStoresView />}
      checkedGroupId={route.params.storeId}
      onSelect={({ id, name }) => navigation.popTo("NewInvite", { store: { id, name } })}
    />
  );
}
