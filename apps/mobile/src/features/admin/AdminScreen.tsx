import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { HeadquartersCard } from "./HeadquartersCard";

export function AdminScreen() {
  const { data: user } = useGetCurrentUserQuery();
  return (
    <Screen
      header={<ScreenHeader title="Admin" subtitle={user?.orgName} />}
      background="background"
    >
      <ScrollContent>{user?.role === "hq_admin" && <HeadquartersCard />}</ScrollContent>
    </Screen>
  );
}
