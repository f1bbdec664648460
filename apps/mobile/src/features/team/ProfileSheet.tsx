import { format } from "date-fns/format";
import CalendarIcon from "lucide-react-native/icons/calendar";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { getErrorMessage, isNotFoundError } from "../../api/apiError";
import { IconText } from "../../components/IconText";
import type { QueryStatus } from "../../components/QueryFallback";
import { SectionFallback } from "../../components/SectionFallback";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { useAppDispatch } from "../../device/appServices";
import { spacing } from "../../theme/tokens";
import { profileClosed, type ProfileSubject, selectOpenProfile } from "../users/profileSheetSlice";
import { UserAvatar } from "../users/UserAvatar";
import { ROLE_NAMES } from "../users/userTexts";
import { AvailabilityCard } from "./AvailabilityCard";
import { ProfileAction } from "./ProfileAction";
import { useGetColleagueProfileQuery } from "./teamApi";

/** Mounted once, above every screen. `profileOpened` shows it. */
export function ProfileSheet() {
  const dispatch = useAppDispatch();
  const subject = useSelector(selectOpenProfile);
  const closeSheet = () => dispatch(profileClosed());
  if (!subject) return null;

  return (
    <Sheet onClose={closeSheet}>
      <ProfileContent subject={subject} onClose={closeSheet} />
    </Sheet>
  );
}

function ProfileContent({ subject, onClose }: { subject: ProfileSubject; onClose: () => void }) {
  const profileQuery = useGetColleagueProfileQuery({ userId: subject.id });
  const profile = profileQuery.currentData;
  const user = profile ?? ("role" in subject ? subject : undefined);
  const isActive = profile?.isActive ?? true;
  if (!user) return <ProfileFallback displayName={subject.displayName} query={profileQuery} />;

  return (
    <View style={styles.content}>
      <View style={styles.identity}>
        <UserAvatar user={user} size={72} />
        <Text role="heading" variant="headline" align="center">
          {user.displayName}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {isActive
            ? [ROLE_NAMES[user.role], profile?.homeStoreName].filter(Boolean).join(" · ")
            : "No longer on the team"}
        </Text>
        {profile?.isActive && (
          <IconText
            icon={CalendarIcon}
            text={`Joined in ${format(profile.createdAt, "MMMM yyyy")}`}
          />
        )}
      </View>
      {isActive && <AvailabilityCard user={user} />}
      {isActive && <ProfileAction user={user} onClose={onClose} />}
    </View>
  );
}

/** Stands in for a profile that was opened from a mention, which holds only `displayName`. */
function ProfileFallback({ displayName, query }: { displayName: string; query: QueryStatus }) {
  const isNotFound = isNotFoundError(query.error);
  return (
    <>
      <View style={styles.fallbackHeader}>
        <Text role="heading" variant="headline" align="center">
          {displayName}
        </Text>
        {isNotFound && (
          <Text color="onSurfaceVariant" align="center">
            {getErrorMessage(query.error)}
          </Text>
        )}
      </View>
      {!isNotFound && <SectionFallback query={query} contentName="profile" />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  identity: { alignItems: "center", gap: spacing.xs + 2 },
  fallbackHeader: { gap: spacing.sm, padding: spacing.lg },
});
