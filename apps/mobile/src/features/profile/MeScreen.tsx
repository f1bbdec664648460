import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ScrollContent } from "../../components/ScrollContent";
import { ProfileHeader } from "./ProfileHeader";
import { SignOutRow } from "./SignOutRow";

export function MeScreen() {
  return (
    <Screen header={<ProfileHeader />} background="background">
      <ScrollContent>
        <Card title="Account">
          <SignOutRow />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
