import { useNavigation } from "@react-navigation/native";
import TrashIcon from "lucide-react-native/icons/trash";
import { useSelector } from "react-redux";

import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { Screen } from "../../components/Screen";
import { ScrollContent } from "../../components/ScrollContent";
import { AdminCard } from "../admin/AdminCard";
import { ToolsCard } from "../companion/ToolsCard";
import { ReadOnlyBanner } from "../connectivity/OfflineBanner";
import { JoinHelpStoreRow } from "../helpStores/JoinHelpStoreRow";
import { PushSettingsRow } from "../push/PushSettingsRow";
import { selectPushPermission } from "../push/pushSlice";
import { AppearanceRow } from "./AppearanceRow";
import { ProfileHeader } from "./ProfileHeader";
import { SignOutRow } from "./SignOutRow";
import { StatusCard } from "./StatusCard";

export function MeScreen() {
  const navigation = useNavigation();
  const supportsPush = useSelector(selectPushPermission) !== "unsupported";

  return (
    <Screen header={<ProfileHeader />} background="background">
      <ReadOnlyBanner />
      <ScrollContent>
        <StatusCard />
        <AdminCard />
        <ToolsCard />
        <Card title="Account">
          <JoinHelpStoreRow />
          {supportsPush && <PushSettingsRow />}
          <AppearanceRow />
          <SignOutRow />
          <MenuRow
            icon={TrashIcon}
            title="Delete my data"
            trailingIcon={null}
            isDestructive
            onPress={() => navigation.navigate("DeleteData")}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
