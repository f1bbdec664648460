import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { useSelector } from "react-redux";

import { SheetProvider } from "../components/SheetProvider";
import { GalleryScreen } from "../features/attachments/GalleryScreen";
import { selectIsSignedIn } from "../features/auth/authSlice";
import { CodeScreen } from "../features/auth/CodeScreen";
import { JoinScreen } from "../features/auth/JoinScreen";
import { SignInScreen } from "../features/auth/SignInScreen";
import { BroadcastReportScreen } from "../features/broadcasts/BroadcastReportScreen";
import { BroadcastsScreen } from "../features/broadcasts/BroadcastsScreen";
import { BroadcastStoreScreen } from "../features/broadcasts/BroadcastStoreScreen";
import { CompanionToolsScreen } from "../features/companion/CompanionToolsScreen";
import { SurveySummaryScreen } from "../features/companion/SurveySummaryScreen";
import { FollowUpScreen } from "../features/confirmations/FollowUpScreen";
import { ToConfirmScreen } from "../features/confirmations/ToConfirmScreen";
import { PostDetailScreen } from "../features/feed/PostDetailScreen";
import { OutboxScreen } from "../features/outbox/OutboxScreen";
import { DeleteDataScreen } from "../features/profile/DeleteDataScreen";
import { RoomScreen } from "../features/rooms/conversation/RoomScreen";
import { RoomDetailsScreen } from "../features/rooms/details/RoomDetailsScreen";
import { RoomFilesScreen } from "../features/rooms/details/RoomFilesScreen";
import { SearchScreen } from "../features/search/SearchScreen";
import { TagFeedScreen } from "../features/search/TagFeedScreen";
import { ProfileSheet } from "../features/team/ProfileSheet";
import { TeamScreen } from "../features/team/TeamScreen";
import { ADMIN_SCREENS } from "./adminScreens";
import { buildRouterOverrides } from "./buildRouterOverrides";
import { FORM_SCREENS } from "./formScreens";
import { GroupDrawer } from "./GroupDrawer";

const useIsSignedIn = () => useSelector(selectIsSignedIn);
const useIsSignedOut = () => !useIsSignedIn();

export const RootStack = createNativeStackNavigator({
  // Inside the navigator, so that the content of a sheet can navigate.
  layout: ({ children }) => (
    <SheetProvider>
      {children}
      <ProfileSheet />
    </SheetProvider>
  ),
  screenOptions: { headerShown: false },
  // A link that arrives while signed out opens after sign-in.
  UNSTABLE_routeNamesChangeBehavior: "lastUnhandled",
  UNSTABLE_router: buildRouterOverrides,
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: { screen: SignInScreen, linking: "invite/:inviteCode" },
        Code: CodeScreen,
        Join: JoinScreen,
      },
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Main: GroupDrawer,
        ...ADMIN_SCREENS,
        ...FORM_SCREENS,
        BroadcastReport: BroadcastReportScreen,
        Broadcasts: BroadcastsScreen,
        BroadcastStore: BroadcastStoreScreen,
        CompanionTools: CompanionToolsScreen,
        DeleteData: DeleteDataScreen,
        FollowUp: FollowUpScreen,
        Gallery: { screen: GalleryScreen, options: { animation: "fade", gestureEnabled: false } },
        Outbox: OutboxScreen,
        PostDetail: { screen: PostDetailScreen, linking: "posts/:postId([0-9a-f-]{36})" },
        Room: { screen: RoomScreen, linking: "rooms/:roomId([0-9a-f-]{36})" },
        RoomDetails: RoomDetailsScreen,
        RoomFiles: RoomFilesScreen,
        Search: SearchScreen,
        SurveySummary: SurveySummaryScreen,
        TagFeed: TagFeedScreen,
        Team: TeamScreen,
        ToConfirm: ToConfirmScreen,
      },
    },
  },
}).with(function AnimatedStack({ Navigator }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Navigator
      screenOptions={({ route }) => ({
        animation: isMotionReduced ? "fade" : getScreenAnimation(route.name),
      })}
    />
  );
});

// A native modal would cover the sheets and toasts, so a form has only the animation of one.
function getScreenAnimation(routeName: string) {
  return routeName in FORM_SCREENS ? "slide_from_bottom" : "default";
}

type RootStackType = typeof RootStack;

// Types `useNavigation` in every feature, without an import from this directory.
declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
  interface RootNavigator extends RootStackType {}
}
