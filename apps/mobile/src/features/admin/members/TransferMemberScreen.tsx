import type { StaticScreenProps } from "@react-navigation/native";
import ArrowRightLeftIcon from "lucide-react-native/icons/arrow-right-left";
import { useState } from "react";

import type { Role } from "../../../api/schema";
import { MutationPrompt } from "../../../components/MutationPrompt";
import { useStackNavigation } from "../../../components/useStackNavigation";
import { getFirstName } from "../../../lib/text";
import { useGetCurrentUserQuery } from "../../auth/authApi";
import { ROLE_NAMES } from "../../users/userTexts";
import { GroupListScreen } from "../groups/GroupListScreen";
import { NoStoresView } from "../groups/NoStoresView";
import type { StoreReference } from "../groups/storeReference";
import { useGetMemberAccountQuery, useUpdateMemberMutation } from "./membersApi";

/** Chooses the store in which a member continues with `role`. */
export function TransferMemberScreen({ route }: StaticScreenProps<{ userId: string; role: Role }>) {
  const { userId, role } = route.params;
  const navigation = useStackNavigation();
  const { data: member } = useGetMemberAccountQuery({ userId });
  const isOwnAccount = useGetCurrentUserQuery().data?.id === userId;
  const [updateMember] = useUpdateMemberMutation();
  const [newStore, setNewStore] = useState<StoreReference | null>(null);

  return (
    <GroupListScreen
      title="Choose the new store"
      subtitle={member?.displayName}
      filter={{ type: "store", archived: false }}
      emptyView={<NoStoresView />}
      checkedGroupId={member?.homeStoreId}
      onSelect={(store) =>
        store.id === member?.homeStoreId ? navigation.goBack() : setNewStore(store)
      }
    >
      {member && newStore && (
        <MutationPrompt
          icon={ArrowRightLeftIcon}
          title={`Transfer ${getFirstName(member.displayName)} to ${newStore.name}?`}
          message={`Their role there is ${ROLE_NAMES[role]}. They can no longer open ${member.homeStoreName}, but their posts stay.`}
          acceptLabel="Transfer"
          sendMutation={() => updateMember({ userId, role, homeStoreId: newStore.id })}
          // An HQ admin who steps down can no longer use the screens beneath this one.
          onSuccess={() => (isOwnAccount ? navigation.popToTop() : navigation.goBack())}
          onClose={() => setNewStore(null)}
        />
      )}
    </GroupListScreen>
  );
}
