import type { UserSummary } from "../../api/schema";
import { Touchable } from "../../components/Touchable";
import { useAppDispatch } from "../../device/appServices";
import { MIN_TOUCH_SIZE } from "../../theme/tokens";
import { profileOpened } from "./profileSheetSlice";
import { UserAvatar } from "./UserAvatar";

/** An avatar that opens the user's profile sheet. */
export function UserAvatarButton({ user, size = 36 }: { user: UserSummary; size?: number }) {
  const dispatch = useAppDispatch();
  const statusText = user.status === "private" ? ", on private time" : "";

  return (
    <Touchable
      aria-label={`Profile of ${user.displayName}${statusText}`}
      hitSlop={Math.max(MIN_TOUCH_SIZE - size, 0) / 2}
      onPress={() => dispatch(profileOpened(user))}
      style={{ width: size, height: size }}
    >
      <UserAvatar user={user} size={size} />
    </Touchable>
  );
}
