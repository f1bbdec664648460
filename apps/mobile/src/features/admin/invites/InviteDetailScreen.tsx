import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import CheckIcon from "lucide-react-native/icons/check";
import ClockIcon from "lucide-react-native/icons/clock";
import TicketXIcon from "lucide-react-native/icons/ticket-x";
import UserRoundIcon from "lucide-react-native/icons/user-round";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import type { InviteResponse } from "../../../api/schema";
import { Card } from "../../../components/Card";
import { EmptyView } from "../../../components/EmptyView";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { PromptRow } from "../../../components/PromptRow";
import { QueryFallback } from "../../../components/QueryFallback";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { formatDayAndTime } from "../../../lib/dates";
import { radius, spacing } from "../../../theme/tokens";
import { ReadOnlyBanner } from "../../connectivity/OfflineBanner";
import { ROLE_NAMES } from "../../users/userTexts";
import { CodePanel } from "../CodePanel";
import { useGetInviteQuery, useRevokeInviteMutation } from "./invitesApi";
import { buildInviteLink, buildInviteMessage, describeUsesLeft } from "./inviteTexts";

export function InviteDetailScreen({ route }: StaticScreenProps<{ inviteId: string }>) {
  const inviteQuery = useGetInviteQuery({ inviteId: route.params.inviteId });
  const invite = inviteQuery.currentData;

  return (
    <Screen
      header={<ScreenHeader title="Invite code" subtitle={invite?.groupName} />}
      background="background"
    >
      <ReadOnlyBanner />
      {invite ? <InviteDetails invite={invite} /> : <QueryFallback query={inviteQuery} />}
    </Screen>
  );
}

function InviteDetails({ invite }: { invite: InviteResponse }) {
  const navigation = useNavigation();
  const [revokeInvite] = useRevokeInviteMutation();
  const doneAction = { label: "Done", onPress: navigation.goBack };

  if (invite.usesLeft === 0) {
    return (
      <EmptyView
        icon={CheckIcon}
        title="This invite has been used"
        message={`Everyone it was for has joined ${invite.groupName}.`}
        action={doneAction}
      />
    );
  }
  if (!invite.isActive) {
    return (
      <EmptyView
        icon={TicketXIcon}
        tone="slate"
        title="This invite no longer works"
        message="It has expired or was revoked."
        action={doneAction}
      />
    );
  }

  return (
    <ScrollContent>
      <Card>
        <CodePanel
          code={invite.code}
          caption="Scan with the phone's camera, or type the code when signing in."
          message={buildInviteMessage(invite)}
        >
          <View accessible role="img" aria-label="QR code of the invite" style={styles.qrCode}>
            {/* Black on white in both themes, because not every scanner reads an inverted code. */}
            <QRCode value={buildInviteLink(invite)} size={208} quietZone={spacing.xxl} />
          </View>
        </CodePanel>
      </Card>
      <Card>
        <ListRow
          title={`${ROLE_NAMES[invite.role]} at ${invite.groupName}`}
          titleWeight="medium"
          subtitle={describeUsesLeft(invite)}
          leading={<Icon icon={UserRoundIcon} />}
        />
        <ListRow
          title={`Works until ${formatDayAndTime(invite.expiresAt)}`}
          titleWeight="medium"
          leading={<Icon icon={ClockIcon} />}
        />
        <PromptRow
          icon={TicketXIcon}
          title="Revoke invite"
          prompt={{
            tone: "error",
            title: "Revoke this invite?",
            message: "The code stops working. People who already joined with it stay.",
            acceptLabel: "Revoke",
            sendMutation: () => revokeInvite({ inviteId: invite.id }),
            onSuccess: navigation.goBack,
          }}
        />
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: "center", overflow: "hidden", borderRadius: radius.card },
});
