import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { formatNumber } from "../../lib/text";
import { GroupListScreen } from "../admin/groups/GroupListScreen";
import { NoStoresView } from "../admin/groups/NoStoresView";
import type { ChosenStore } from "../posts/broadcastTarget";

interface StorePickerProps {
  initialStores: ChosenStore[];
  onClose: (stores: ChosenStore[]) => void;
}

/** Replaces the editor while the user selects the stores of a broadcast. */
export function StorePicker({ initialStores, onClose }: StorePickerProps) {
  const [stores, setStores] = useState(initialStores);
  const closePicker = () => onClose(stores);
  // Going back returns to the editor, which shares this route.
  usePreventRemove(true, closePicker);

  function toggleStore({ id, name }: ChosenStore): void {
    const otherStores = stores.filter((store) => store.id !== id);
    setStores(otherStores.length < stores.length ? otherStores : [...stores, { id, name }]);
  }

  return (
    <GroupListScreen
      title="Choose stores"
      subtitle={`${formatNumber(stores.length)} selected`}
      filter={{ type: "store", archived: false }}
      emptyView={<NoStoresView />}
      selectedGroupIds={stores.map((store) => store.id)}
      onSelect={toggleStore}
    >
      <BottomBar>
        <Button label="Done" disabled={stores.length === 0} onPress={closePicker} />
      </BottomBar>
    </GroupListScreen>
  );
}
