import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import BellIcon from "lucide-react-native/icons/bell";
import HouseIcon from "lucide-react-native/icons/house";
import MessageIcon from "lucide-react-native/icons/message-circle";
import TagIcon from "lucide-react-native/icons/tag";
import UserRoundIcon from "lucide-react-native/icons/user-round";

import { HomeScreen } from "../features/feed/HomeScreen";
import { HomeTabBadge } from "../features/feed/HomeTabBadge";
import { NoticesTabBadge } from "../features/notices/NoticesTabBadge";
import { NotificationsScreen } from "../features/notices/NotificationsScreen";
import { MeScreen } from "../features/profile/MeScreen";
import { TalkScreen } from "../features/rooms/list/TalkScreen";
import { TalkTabBadge } from "../features/rooms/list/TalkTabBadge";
import { TagsScreen } from "../features/tags/TagsScreen";
import { TabBar, TabIcon, TabLabel } from "./TabBar";

export const MainTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false, tabBarLabel: (props) => <TabLabel {...props} /> },
  screens: {
    Home: {
      screen: HomeScreen,
      options: {
        tabBarIcon: ({ focused }) => (
          <TabIcon icon={HouseIcon} focused={focused} badge={<HomeTabBadge />} />
        ),
      },
    },
    Tags: {
      screen: TagsScreen,
      options: { tabBarIcon: ({ focused }) => <TabIcon icon={TagIcon} focused={focused} /> },
    },
    Talk: {
      screen: TalkScreen,
      options: {
        tabBarIcon: ({ focused }) => (
          <TabIcon icon={MessageIcon} focused={focused} badge={<TalkTabBadge />} />
        ),
      },
    },
    Notifications: {
      screen: NotificationsScreen,
      linking: "notifications",
      options: {
        tabBarIcon: ({ focused }) => (
          <TabIcon icon={BellIcon} focused={focused} badge={<NoticesTabBadge />} />
        ),
      },
    },
    Me: {
      screen: MeScreen,
      options: { tabBarIcon: ({ focused }) => <TabIcon icon={UserRoundIcon} focused={focused} /> },
    },
  },
});
