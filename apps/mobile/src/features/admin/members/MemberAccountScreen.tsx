import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import ArrowRightLeftIcon from "lucide-react-native/icons/arrow-right-left";
import CalendarIcon from "lucide-react-native/icons/calendar";
import MailIcon from "lucide-react-native/icons/mail";
import { StyleSheet, View } from "react-native";

import { getReadableData } from "../../../api/getReadableData";
import type { MemberAccount } from "../../../api/schema";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Label } from "../../../components/Label";
import { ListRow } from "../../../components/ListRow";
import { MenuRow } from "../../../components/MenuRow";
import { QueryFallback } from "../../../components/QueryFallback";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Text } from "../../../components/Text";
import { formatDay } from "../../../lib/dates";
import { spacing } from "../../../theme/tokens";
import { useIsHqAdmin } from "../../auth/useIsHqAdmin";
import { ReadOnlyBanner } from "../../connectivity/OfflineBanner";
import { UserAvatar } from "../../users/UserAvatar";
import { ROLE_NAMES } from "../../users/userTexts";
import { DeactivateRow, ReactivateRow } from "./ActivationRows";
import { useGetMemberAccountQuery } from "./membersApi";
import { RoleRow } from "./RoleRow";

export function MemberAccountScreen({ route }: StaticScreenProps<{ userId: string }>) {
  const memberQuery = useGetMemberAccountQuery({ userId: route.params.userId });
  const member = getReadableData(memberQuery);

  return (
    <Screen header={<ScreenHeader title="Member" />} background="background">
      <ReadOnlyBanner />
      {member ? <AccountDetails member={member} /> : <QueryFallback query={memberQuery} />}
    </Screen>
  );
}

function AccountDetails({ member }: { member: MemberAccount }) {
  const navigation = useNavigation();
  const isHqAdmin = useIsHqAdmin();

  return (
    <ScrollContent>
      <View style={styles.summary}>
        <UserAvatar user={member} size={72} />
        <Text role="heading" variant="headline" align="center">
          {member.displayName}
        </Text>
        <Text color="onSurfaceMuted" align="center">
          {ROLE_NAMES[member.role]} · {member.homeStoreName}
        </Text>
        {member.deactivatedAt && (
          <Label text={`Deactivated ${formatDay(member.deactivatedAt)}`} tone="error" />
        )}
      </View>
      <Card>
        <ListRow title={member.email} titleWeight="medium" leading={<Icon icon={MailIcon} />} />
        <ListRow
          title={`At ${member.homeStoreName}`}
          subtitle={`Since ${formatDay(member.joinedAt)}`}
          titleWeight="medium"
          leading={<Icon icon={CalendarIcon} />}
        />
      </Card>
      {isHqAdmin && (
        <Card title="Role and store">
          <RoleRow member={member} />
          {member.role !== "hq_admin" && (
            <MenuRow
              icon={ArrowRightLeftIcon}
              title="Transfer to another store"
              onPress={() =>
                navigation.navigate("TransferMember", { userId: member.id, role: member.role })
              }
            />
          )}
        </Card>
      )}
      {(isHqAdmin || member.role === "employee") && (
        <Card>
          {member.deactivatedAt ? (
            <ReactivateRow member={member} />
          ) : (
            <DeactivateRow member={member} />
          )}
        </Card>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.xs + 2, paddingVertical: spacing.sm },
});
