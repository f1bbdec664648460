import MoonIcon from "lucide-react-native/icons/moon";
import UserRoundXIcon from "lucide-react-native/icons/user-round-x";
import { View } from "react-native";
import { useSelector } from "react-redux";

import type { RoomMemberResponse } from "../../../api/schema";
import { IconText } from "../../../components/IconText";
import { formatTimeInSentence } from "../../../lib/dates";
import { createStyles } from "../../../theme/createStyles";
import { spacing } from "../../../theme/tokens";
import { selectCurrentUserId } from "../../auth/authSlice";
import { joinFirstNames } from "../roomTexts";

/** Says who will not answer now: members on private time, or a partner who has left the team. */
export function AvailabilityLine({ members }: { members: RoomMemberResponse[] }) {
  const styles = useStyles();
  const currentUserId = useSelector(selectCurrentUserId);
  const otherMembers = members.filter((member) => member.id !== currentUserId);
  const privateMembers = otherMembers.filter(
    ({ isActive, status }) => isActive && status === "private",
  );

  if (otherMembers.length === 1 && !otherMembers[0]?.isActive) {
    return (
      <View style={styles.line}>
        <IconText
          icon={UserRoundXIcon}
          text={`${joinFirstNames(otherMembers)} is no longer on the team`}
        />
      </View>
    );
  }
  if (privateMembers.length === 0) return null;
  return (
    <View style={[styles.line, styles.privateLine]}>
      <IconText icon={MoonIcon} text={describePrivateMembers(privateMembers)} color="privateTime" />
    </View>
  );
}

function describePrivateMembers(members: RoomMemberResponse[]): string {
  const names = joinFirstNames(members);
  if (members.length > 1) return `${names} are on private time`;
  const endTime = members[0]?.statusUntil;
  return `${names} is on private time${endTime ? ` until ${formatTimeInSentence(endTime)}` : ""}`;
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 1,
    backgroundColor: colors.surfaceVariant,
  },
  privateLine: { backgroundColor: colors.privateTimeContainer },
}));
