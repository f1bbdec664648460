import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useSelector } from "react-redux";

import { GalleryScreen } from "../features/attachments/GalleryScreen";
import { selectIsSignedIn } from "../features/auth/authSlice";
import { CodeScreen } from "../features/auth/CodeScreen";
import { JoinScreen } from "../features/auth/JoinScreen";
import { SignInScreen } from "../features/auth/SignInScreen";
import { BroadcastReportScreen } from "../features/broadcasts/BroadcastReportScreen";
import { BroadcastsScreen } from "../features/broadcasts/BroadcastsScreen";
import { BroadcastStoreScreen } from "../features/broadcasts/BroadcastStoreScreen";
import { CompanionToolsScreen } from "../features/companion/CompanionToolsScreen";
import { LinkSettingsScreen } from "../features/companion/LinkSettingsScreen";
import { NewApiKeyScreen } from "../features/companion/NewApiKeyScreen";
import { SurveySummaryScreen } from "../features/companion/SurveySummaryScreen";
import { FollowUpScreen } from "../features/confirmations/FollowUpScreen";
import { ToConfirmScreen } from "../features/confirmations/ToConfirmScreen";
import { EditPostScreen } from "../features/editor/EditPostScreen";
import { EditQueuedPostScreen } from "../features/editor/EditQueuedPostScreen";
import { NewPostScreen } from "../features/editor/NewPostScreen";
import { PostDetailScreen } from "../features/feed/PostDetailScreen";
import { EditQueuedTextScreen } from "../features/outbox/EditQueuedTextScreen";
import { OutboxScreen } from "../features/outbox/OutboxScreen";
import { DeleteDataScreen } from "../features/profile/DeleteDataScreen";
import { EditProfileScreen } from "../features/profile/EditProfileScreen";
import { SearchScreen } from "../features/search/SearchScreen";
import { TagFeedScreen } from "../features/search/TagFeedScreen";
import { ProfileSheet } from "../features/team/ProfileSheet";
import { TeamScreen } from "../features/team/TeamScreen";
import { ADMIN_SCREENS } from "./adminScreens";
import { FORM_OPTIONS } from "./formOptions";
import { GroupDrawer } from "./GroupDrawer";
import { ROOM_SCREENS } from "./roomScreens";

const useIsSignedIn = () => useSelector(selectIsSignedIn);
const useIsSignedOut = () => !useIsSignedIn();

export const RootStack = createNativeStackNavigator({
  // Inside the navigator, so that the content of a sheet can navigate.
  layout: ({ children }) => (
    <BottomSheetModalProvider>
      {children}
      <ProfileSheet />
    </BottomSheetModalProvider>
  ),
  screenOptions: { headerShown: false },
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
        ...ROOM_SCREENS,
        BroadcastReport: BroadcastReportScreen,
        Broadcasts: BroadcastsScreen,
        BroadcastStore: BroadcastStoreScreen,
        CompanionTools: CompanionToolsScreen,
        DeleteData: DeleteDataScreen,
        EditPost: { screen: EditPostScreen, options: FORM_OPTIONS },
        EditProfile: { screen: EditProfileScreen, options: FORM_OPTIONS },
        EditQueuedPost: { screen: EditQueuedPostScreen, options: FORM_OPTIONS },
        EditQueuedText: { screen: EditQueuedTextScreen, options: FORM_OPTIONS },
        FollowUp: FollowUpScreen,
        Gallery: { screen: GalleryScreen, options: { animation: "fade", gestureEnabled: false } },
        LinkSettings: { screen: LinkSettingsScreen, options: FORM_OPTIONS },
        NewApiKey: { screen: NewApiKeyScreen, options: FORM_OPTIONS },
        NewPost: { screen: NewPostScreen, options: FORM_OPTIONS },
        Outbox: OutboxScreen,
        PostDetail: { screen: PostDetailScreen, linking: "posts/:postId([0-9a-f-]{36})" },
        Search: SearchScreen,
        SurveySummary: SurveySummaryScreen,
        TagFeed: TagFeedScreen,
        Team: TeamScreen,
        ToConfirm: ToConfirmScreen,
      },
    },
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation` in every feature, without an import from this directory.
declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
  interface RootNavigator extends RootStackType {}
}
