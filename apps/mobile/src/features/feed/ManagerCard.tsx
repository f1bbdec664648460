import { skipToken } from "@reduxjs/toolkit/query";
import MessageIcon from "lucide-react-native/icons/message-circle";
import { useState } from "react";

import { Sheet } from "../../components/Sheet";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { useListMembersQuery } from "../groups/groupsApi";
import { useCurrentGroup } from "../groups/useCurrentGroup";
import { useDirectRoom } from "../rooms/useDirectRoom";
import { UserRow } from "../users/UserRow";
import { ShortcutCard } from "./ShortcutCard";

/** Opens a room with the manager of the store on screen, or else of the user's home store. */
export function ManagerCard() {
  const { data: user } = useGetCurrentUserQuery();
  const group = useCurrentGroup();
  const storeId = group?.type === "store" ? group.id : user?.homeStoreId;
  const { currentData: members = [] } = useListMembersQuery(storeId ?? skipToken);
  const { openDirectRoom } = useDirectRoom();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const managers = members.filter((member) => member.isManager);
  const [firstManager] = managers;
  if (!firstManager) return null;

  function messageManager(managerId: string): void {
    setIsSheetOpen(false);
    void openDirectRoom(managerId);
  }

  return (
    <>
      <ShortcutCard
        icon={MessageIcon}
        title="Manager"
        detail="Message"
        onPress={() =>
          managers.length > 1 ? setIsSheetOpen(true) : messageManager(firstManager.id)
        }
      />
      {isSheetOpen && (
        <Sheet title="Message a manager" onClose={() => setIsSheetOpen(false)}>
          {managers.map((manager) => (
            <UserRow key={manager.id} user={manager} onPress={() => messageManager(manager.id)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
