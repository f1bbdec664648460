import { useNavigation } from "@react-navigation/native";
import HandshakeIcon from "lucide-react-native/icons/handshake";

import { usePageItems } from "../../api/pagination";
import { EmptyView } from "../../components/EmptyView";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ListSectionTitle } from "../../components/SectionTitle";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { ReadOnlyBanner } from "../connectivity/OfflineBanner";
import { HelperRow } from "./HelperRow";
import { HelpRequestCard } from "./HelpRequestCard";
import { useListHelpMembershipsInfiniteQuery } from "./helpStoresApi";

export function HelpApprovalsScreen() {
  const navigation = useNavigation();
  const { data: user } = useGetCurrentUserQuery();
  const membershipsQuery = useListHelpMembershipsInfiniteQuery();
  const memberships = usePageItems(membershipsQuery);

  const helpCodeAction =
    user?.role === "manager"
      ? {
          label: "Show the help code",
          onPress: () => navigation.navigate("GroupSettings", { groupId: user.homeStoreId }),
        }
      : { label: "See stores", onPress: () => navigation.navigate("Stores") };

  return (
    <Screen header={<ScreenHeader title="Help approvals" />}>
      <ReadOnlyBanner />
      <QueryList
        query={membershipsQuery}
        items={memberships}
        renderItem={({ item: membership, index }) => {
          const isPending = membership.state === "pending";
          // The keys keep the state of a recycled row from passing to another person.
          return (
            <>
              {membership.state !== memberships?.[index - 1]?.state && (
                <ListSectionTitle title={isPending ? "Waiting for an answer" : "Helping now"} />
              )}
              {isPending ? (
                <HelpRequestCard key={membership.id} request={membership} />
              ) : (
                <HelperRow key={membership.id} membership={membership} />
              )}
            </>
          );
        }}
        emptyView={
          <EmptyView
            icon={HandshakeIcon}
            title="No helpers right now"
            message="When someone from another store enters your help code, their request appears here."
            action={helpCodeAction}
          />
        }
      />
    </Screen>
  );
}
