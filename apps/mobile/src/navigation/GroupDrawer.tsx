import { createDrawerNavigator } from "@react-navigation/drawer";

import { PendingFilesListener } from "../features/attachments/PendingFilesListener";
import { GroupSwitcher } from "../features/groups/GroupSwitcher";
import { PendingHelpStores } from "../features/helpStores/PendingHelpStores";
import { PushListener } from "../features/notices/PushListener";
import { radius } from "../theme/tokens";
import { MainTabs } from "./MainTabs";

export const GroupDrawer = createDrawerNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <PendingFilesListener />
      <PushListener />
    </>
  ),
  drawerContent: ({ navigation }) => (
    <GroupSwitcher onClose={() => navigation.closeDrawer()}>
      <PendingHelpStores onOpen={() => navigation.closeDrawer()} />
    </GroupSwitcher>
  ),
  screenOptions: {
    headerShown: false,
    drawerType: "front",
    overlayAccessibilityLabel: "Close the group list",
    drawerStyle: {
      width: "82%",
      borderTopRightRadius: radius.sheet,
      borderBottomRightRadius: radius.sheet,
    },
  },
  screens: { Tabs: MainTabs },
});
