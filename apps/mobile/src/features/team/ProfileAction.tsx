import { useNavigation } from "@react-navigation/native";
import MessageIcon from "lucide-react-native/icons/message-circle";
import PencilIcon from "lucide-react-native/icons/pencil";
import { useSelector } from "react-redux";

import type { UserSummary } from "../../api/schema";
import { Button } from "../../components/Button";
import { getFirstName } from "../../lib/text";
import { selectCurrentUserId } from "../auth/authSlice";
import { useDirectRoom } from "../rooms/useDirectRoom";

/** The main action of the profile sheet. It calls `onClose` when it navigates. */
export function ProfileAction({ user, onClose }: { user: UserSummary; onClose: () => void }) {
  const navigation = useNavigation();
  const isCurrentUser = useSelector(selectCurrentUserId) === user.id;
  const { openDirectRoom, isOpening } = useDirectRoom();

  function openProfileEditor(): void {
    onClose();
    navigation.navigate("EditProfile");
  }

  if (!isCurrentUser) {
    return (
      <Button
        label={`Message ${getFirstName(user.displayName)}`}
        icon={MessageIcon}
        isLoading={isOpening}
        onPress={() => openDirectRoom(user.id).then(onClose)}
      />
    );
  }
  return (
    <Button
      label="Edit profile"
      variant="secondary"
      icon={PencilIcon}
      onPress={openProfileEditor}
    />
  );
}
