import { useNavigation } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";
import TicketIcon from "lucide-react-native/icons/ticket";

import { usePageItems } from "../../../api/pagination";
import { EmptyView } from "../../../components/EmptyView";
import { FloatingButton } from "../../../components/FloatingButton";
import { QueryList } from "../../../components/QueryList";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ListSectionTitle } from "../../../components/SectionTitle";
import { ReadOnlyBanner } from "../../connectivity/OfflineBanner";
import { InviteRow } from "./InviteRow";
import { useListInvitesInfiniteQuery } from "./invitesApi";

export function InvitesScreen() {
  const navigation = useNavigation();
  const invitesQuery = useListInvitesInfiniteQuery();
  const invites = usePageItems(invitesQuery);
  const createAction = { label: "New invite", onPress: () => navigation.navigate("NewInvite", {}) };

  return (
    <Screen header={<ScreenHeader title="Invite codes" />}>
      <ReadOnlyBanner />
      <QueryList
        query={invitesQuery}
        items={invites}
        renderItem={({ item: invite, index }) => (
          <>
            {index === 0 && <ListSectionTitle title="Active, newest first" />}
            <InviteRow invite={invite} />
          </>
        )}
        emptyView={
          <EmptyView
            icon={TicketIcon}
            title="No active invites"
            message="New people need an invite code the first time they sign in."
            action={createAction}
          />
        }
      />
      {!!invites?.length && <FloatingButton icon={PlusIcon} showsLabel {...createAction} />}
    </Screen>
  );
}
