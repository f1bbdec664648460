import { useNavigation } from "@react-navigation/native";
import PencilIcon from "lucide-react-native/icons/pencil";
import { useSelector } from "react-redux";

import type { UserSummary } from "../../api/schema";
import { Button } from "../../components/Button";
import { selectCurrentUserId } from "../auth/authSlice";

/** The main action of the profile sheet. It calls `onClose` before it navigates. */
export function ProfileAction({ user, onClose }: { user: UserSummary; onClose: () => void }) {
  const navigation = useNavigation();
  const isCurrentUser = useSelector(selectCurrentUserId) === user.id;

  function openProfileEditor(): void {
    onClose();
    navigation.navigate("EditProfile");
  }

  if (!isCurrentUser) return null;
  return (
    <Button
      label="Edit profile"
      variant="secondary"
      icon={PencilIcon}
      onPress={openProfileEditor}
    />
  );
}
