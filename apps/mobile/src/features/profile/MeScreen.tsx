import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ScrollContent } from "../../components/ScrollContent";
import { AdminCard } from "../admin/AdminCard";
import { ToolsCard } from "../companion/ToolsCard";
import { JoinHelpStoreRow } from "../helpStores/JoinHelpStoreRow";
import { ProfileHeader } from "./ProfileHeader";
import { SignOutRow } from "./SignOutRow";

export function MeScreen() {
  return (
    <Screen header={<ProfileHeader />} background="background">
      <ScrollContent>
        <AdminCard />
        <ToolsCard />
        <Card title="Account">
          <JoinHelpStoreRow />
          <SignOutRow />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
