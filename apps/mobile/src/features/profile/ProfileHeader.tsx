import { useNavigation } from "@react-navigation/native";
import PencilIcon from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";

import { HeaderBar } from "../../components/HeaderBar";
import { HeaderIconButton } from "../../components/HeaderIconButton";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/tokens";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { UserAvatar } from "../users/UserAvatar";
import { ROLE_NAMES } from "../users/userTexts";

export function ProfileHeader() {
  const navigation = useNavigation();
  const { data: user } = useGetCurrentUserQuery();

  return (
    <HeaderBar>
      <View style={styles.profile}>
        {user && <UserAvatar user={user} ringColor="header" size={56} />}
        <View style={styles.texts}>
          <Text role="heading" variant="headline" color="onHeader" numberOfLines={2}>
            {user?.displayName ?? "Me"}
          </Text>
          {user && (
            <Text variant="bodySmall" color="onHeaderMuted" numberOfLines={1}>
              {ROLE_NAMES[user.role]} · {user.homeStoreName}
            </Text>
          )}
        </View>
      </View>
      <HeaderIconButton
        icon={PencilIcon}
        label="Edit profile"
        onPress={() => navigation.navigate("EditProfile")}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  profile: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md + 2,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
