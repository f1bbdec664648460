import MoonIcon from "lucide-react-native/icons/moon";
import { View } from "react-native";

import type { UserSummary } from "../../api/schema";
import { Text } from "../../components/Text";
import { Tile } from "../../components/Tile";
import { getInitials } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { pickAccent } from "../../theme/pickAccent";
import { type ColorName, radius } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { AttachmentImage } from "../attachments/AttachmentImage";

const INITIALS_RATIO = 0.38;

interface UserAvatarProps {
  user: UserSummary;
  size?: number;
  /** The color behind the avatar, for the ring around the private-time badge. */
  ringColor?: ColorName;
}

export function UserAvatar({ user, size = 36, ringColor = "surface" }: UserAvatarProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const accent = pickAccent(user.displayName);
  const initialsStyle = {
    color: tones[accent].foreground,
    fontSize: size * INITIALS_RATIO,
    lineHeight: size,
  };

  return (
    <View style={{ width: size, height: size }}>
      <Tile tone={accent} size={size}>
        <Text weight="bold" allowFontScaling={false} style={initialsStyle}>
          {getInitials(user.displayName)}
        </Text>
        {user.avatarKey && <AttachmentImage attachmentId={user.avatarKey} />}
      </Tile>
      {user.status === "private" && (
        <View
          accessible
          role="img"
          aria-label="On private time"
          style={[styles.moon, { borderColor: colors[ringColor] }]}
        >
          <MoonIcon size={size / 4} color={colors.surface} fill={colors.surface} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  moon: {
    position: "absolute",
    right: -5,
    bottom: -5,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.privateTime,
  },
}));
