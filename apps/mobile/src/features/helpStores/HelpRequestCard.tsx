import StoreIcon from "lucide-react-native/icons/store";
import UserRoundXIcon from "lucide-react-native/icons/user-round-x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { HelpMembership } from "../../api/schema";
import { Button } from "../../components/Button";
import { ButtonPair } from "../../components/ButtonPair";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { MutationPrompt } from "../../components/MutationPrompt";
import { showToast } from "../../components/toast";
import { getFirstName } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { UserAvatar } from "../users/UserAvatar";
import { useApproveHelpRequestMutation, useDeclineHelpRequestMutation } from "./helpStoresApi";
import { LastDayRow } from "./LastDayRow";

export function HelpRequestCard({ request }: { request: HelpMembership }) {
  const { id: membershipId, user, groupName } = request;
  const [chosenExpiresAt, setChosenExpiresAt] = useState<string>();
  const [isDeclining, setIsDeclining] = useState(false);
  const [approveRequest, { isLoading }] = useApproveHelpRequestMutation();
  const [declineRequest] = useDeclineHelpRequestMutation();
  const expiresAt = chosenExpiresAt ?? request.expiresAt;
  const firstName = getFirstName(user.displayName);

  async function submitApproval(): Promise<void> {
    const { error } = await approveRequest({ membershipId, expiresAt });
    if (!error) showToast("success", `${firstName} can now help at ${groupName}`);
  }

  return (
    <View style={styles.container}>
      <Card>
        <ListRow
          title={user.displayName}
          subtitle={`From ${request.homeStoreName}`}
          leading={<UserAvatar user={user} size={40} />}
        />
        <ListRow
          title={`Asks to help at ${groupName}`}
          titleWeight="medium"
          leading={<Icon icon={StoreIcon} />}
        />
        <LastDayRow expiresAt={expiresAt} onChange={setChosenExpiresAt} />
        <View style={styles.buttons}>
          <ButtonPair>
            <Button label="Decline" variant="secondary" onPress={() => setIsDeclining(true)} />
            <Button label="Approve" isLoading={isLoading} onPress={submitApproval} />
          </ButtonPair>
        </View>
      </Card>
      {isDeclining && (
        <MutationPrompt
          icon={UserRoundXIcon}
          tone="error"
          title={`Decline ${firstName}'s request?`}
          message={`We'll let ${firstName} know. They can ask again with the help code.`}
          acceptLabel="Decline request"
          sendMutation={() => declineRequest({ membershipId })}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  buttons: { padding: spacing.md },
});
