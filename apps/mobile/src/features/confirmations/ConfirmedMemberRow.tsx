import CheckIcon from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import type { ConfirmedMember } from "../../api/schema";
import { Icon } from "../../components/Icon";
import { Label } from "../../components/Label";
import { ListRow } from "../../components/ListRow";
import { formatDayAndTime } from "../../lib/dates";
import { capitalizeText } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { UserAvatarButton } from "../users/UserAvatarButton";

export function ConfirmedMemberRow({ member }: { member: ConfirmedMember }) {
  return (
    <ListRow
      title={member.displayName}
      subtitle={capitalizeText(formatDayAndTime(member.confirmedAt))}
      leading={<UserAvatarButton user={member} size={40} />}
      trailing={
        <>
          <View style={styles.marks}>
            {member.isLate && <Label text="Late" tone="error" size="small" />}
            {member.isBeforeEdit && <Label text="Before the edit" tone="neutral" size="small" />}
          </View>
          <Icon icon={CheckIcon} color="primary" />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  marks: { alignItems: "flex-end", gap: spacing.xxs },
});
