import type { UserSummary } from "../../api/schema";
import { ListRow, type ListRowProps } from "../../components/ListRow";
import { UserAvatar } from "./UserAvatar";
import { UserAvatarButton } from "./UserAvatarButton";
import { describePrivateTime, ROLE_NAMES } from "./userTexts";

interface UserRowProps extends Omit<ListRowProps, "title" | "leading"> {
  user: UserSummary;
  avatarSize?: number;
}

/** A person in a list. Private time replaces `subtitle`, which defaults to their role. */
export function UserRow({
  user,
  avatarSize = 40,
  subtitle = ROLE_NAMES[user.role],
  ...rowProps
}: UserRowProps) {
  const isPrivate = user.status === "private";
  // A button inside a pressable row would not be focusable by a screen reader.
  const Avatar = rowProps.onPress ? UserAvatar : UserAvatarButton;
  return (
    <ListRow
      {...rowProps}
      title={user.displayName}
      subtitle={isPrivate ? describePrivateTime(user) : subtitle}
      subtitleColor={isPrivate ? "privateTime" : rowProps.subtitleColor}
      leading={<Avatar user={user} size={avatarSize} />}
    />
  );
}
