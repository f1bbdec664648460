import HandshakeIcon from "lucide-react-native/icons/handshake";

import type { GroupMember } from "../../api/schema";
import { Label } from "../../components/Label";
import { useAppDispatch } from "../../device/appServices";
import { profileOpened } from "../users/profileSheetSlice";
import { UserRow } from "../users/UserRow";
import { ROLE_NAMES } from "../users/userTexts";

export function TeamMemberRow({ member }: { member: GroupMember }) {
  const dispatch = useAppDispatch();
  const isHelper = member.membershipKind === "help";
  const subtitles = {
    home: ROLE_NAMES[member.role],
    help: `Helping from ${member.homeStoreName}`,
    free: member.homeStoreName,
  };

  return (
    <UserRow
      user={member}
      subtitle={subtitles[member.membershipKind]}
      accessory={isHelper && <Label text="Helper" tone="orange" icon={HandshakeIcon} />}
      onPress={() => dispatch(profileOpened(member))}
    />
  );
}
