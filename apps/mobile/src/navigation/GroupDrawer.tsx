import { createDrawerNavigator, type DrawerNavigationOptions } from "@react-navigation/drawer";
import { useReducedMotion } from "react-native-reanimated";

import { PendingFilesListener } from "../features/attachments/PendingFilesListener";
import { GroupSwitcherPanel, GroupSwitcherSheet } from "../features/groups/GroupSwitcher";
import { useMembershipExpiry } from "../features/groups/useMembershipExpiry";
import { PendingHelpStores } from "../features/helpStores/PendingHelpStores";
import { PushListener } from "../features/notices/PushListener";
import { radius } from "../theme/tokens";
import { MainTabs } from "./MainTabs";

const PANEL_OPTIONS: DrawerNavigationOptions = {
  drawerType: "front",
  overlayAccessibilityLabel: "Close the group list",
  drawerStyle: {
    width: "82%",
    borderTopRightRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
};

// A permanent drawer has no animation, overlay or gesture, but its status still opens and closes.
const SHEET_OPTIONS: DrawerNavigationOptions = {
  drawerType: "permanent",
  drawerStyle: { width: 0, borderRightWidth: 0 },
};

export const GroupDrawer = createDrawerNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <PendingFilesListener />
      <PushListener />
    </>
  ),
  screenOptions: { headerShown: false },
  screens: { Tabs: MainTabs },
}).with(function DrawerWithSwitcher({ Navigator }) {
  // The drawer slides regardless of this setting, whereas a sheet respects it.
  const isMotionReduced = useReducedMotion();
  const GroupSwitcher = isMotionReduced ? GroupSwitcherSheet : GroupSwitcherPanel;
  useMembershipExpiry();

  return (
    <Navigator
      screenOptions={isMotionReduced ? SHEET_OPTIONS : PANEL_OPTIONS}
      drawerContent={({ navigation }) => (
        <GroupSwitcher onClose={() => navigation.closeDrawer()}>
          <PendingHelpStores onOpen={() => navigation.closeDrawer()} />
        </GroupSwitcher>
      )}
    />
  );
});
