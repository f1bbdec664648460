import { isForbiddenError } from "../../api/apiError";
import { Card } from "../../components/Card";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { ReadOnlyBanner } from "../connectivity/OfflineBanner";
import { useGetAdminOverviewQuery } from "./adminApi";
import { GroupsCard } from "./GroupsCard";
import { HeadquartersCard } from "./HeadquartersCard";
import { InviteRow } from "./invites/InviteRow";
import { PeopleCard } from "./PeopleCard";
import { SetupCallout } from "./SetupCallout";

export function AdminScreen() {
  const { data: user } = useGetCurrentUserQuery();
  // Invites and requests also lapse with time, for which no event is sent.
  const overviewQuery = useGetAdminOverviewQuery(undefined, { refetchOnMountOrArgChange: true });
  const overview = isForbiddenError(overviewQuery.error) ? undefined : overviewQuery.data;

  return (
    <Screen
      header={<ScreenHeader title="Admin" subtitle={user?.orgName} />}
      background="background"
    >
      <ReadOnlyBanner />
      {user && overview ? (
        <ScrollContent>
          {user.role === "hq_admin" && <SetupCallout />}
          <PeopleCard overview={overview} user={user} />
          <GroupsCard overview={overview} user={user} />
          {user.role === "hq_admin" && <HeadquartersCard />}
          <Card title="Newest invite">
            {overview.newestInvite && <InviteRow invite={overview.newestInvite} />}
          </Card>
        </ScrollContent>
      ) : (
        <QueryFallback query={overviewQuery} />
      )}
    </Screen>
  );
}
