import UserRoundMinusIcon from "lucide-react-native/icons/user-round-minus";
import { useState } from "react";

import type { HelpMembership } from "../../api/schema";
import { Button } from "../../components/Button";
import { ListRow } from "../../components/ListRow";
import { MutationPrompt } from "../../components/MutationPrompt";
import { formatDay } from "../../lib/dates";
import { getFirstName } from "../../lib/text";
import { UserAvatar } from "../users/UserAvatar";
import { useEndHelpMembershipMutation } from "./helpStoresApi";

export function HelperRow({ membership }: { membership: HelpMembership }) {
  const { user, groupName } = membership;
  const [endMembership] = useEndHelpMembershipMutation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const firstName = getFirstName(user.displayName);

  return (
    <>
      <ListRow
        title={user.displayName}
        subtitle={`Until ${formatDay(membership.expiresAt)} at ${groupName}`}
        leading={<UserAvatar user={user} size={40} />}
        trailing={
          <Button
            label="End"
            variant="secondary"
            size="small"
            onPress={() => setIsPromptOpen(true)}
          />
        }
      />
      {isPromptOpen && (
        <MutationPrompt
          icon={UserRoundMinusIcon}
          tone="error"
          title={`End ${firstName}'s help now?`}
          message={`${firstName} can no longer open ${groupName}. Their posts stay.`}
          acceptLabel="End now"
          sendMutation={() => endMembership({ membershipId: membership.id })}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
