import CheckIcon from "lucide-react-native/icons/check";

import type { ConfirmedMember } from "../../api/schema";
import { Icon } from "../../components/Icon";
import { Label } from "../../components/Label";
import { ListRow } from "../../components/ListRow";
import { formatDayAndTime } from "../../lib/dates";
import { capitalizeText } from "../../lib/text";
import { UserAvatarButton } from "../users/UserAvatarButton";

export function ConfirmedMemberRow({ member }: { member: ConfirmedMember }) {
  return (
    <ListRow
      title={member.displayName}
      subtitle={capitalizeText(formatDayAndTime(member.confirmedAt))}
      leading={<UserAvatarButton user={member} size={40} />}
      accessory={
        <>
          {member.isLate && <Label text="Late" tone="error" size="small" />}
          {member.isBeforeEdit && <Label text="Before the edit" tone="neutral" size="small" />}
        </>
      }
      trailing={<Icon icon={CheckIcon} color="primary" />}
    />
  );
}
