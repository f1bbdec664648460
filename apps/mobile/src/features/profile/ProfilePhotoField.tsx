import CameraIcon from "lucide-react-native/icons/camera";
import TrashIcon from "lucide-react-native/icons/trash";
import { useState, useTransition } from "react";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "../../api/apiError";
import type { CurrentUser } from "../../api/schema";
import { ActionSheet } from "../../components/ActionSheet";
import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import { useAppDispatch } from "../../device/appServices";
import { spacing } from "../../theme/tokens";
import { deleteLocalFiles, type LocalFile } from "../attachments/localFiles";
import { uploadFiles } from "../attachments/uploadThunks";
import { FILE_SOURCES, useFilePicker } from "../attachments/useFilePicker";
import { UserAvatar } from "../users/UserAvatar";
import { useUpdateProfileMutation } from "./profileApi";

const PHOTO_SOURCES = FILE_SOURCES.filter(({ source }) => source !== "documents");

/** Saves a new photo as soon as it is picked. */
export function ProfilePhotoField({ user }: { user: CurrentUser }) {
  const dispatch = useAppDispatch();
  const [updateProfile] = useUpdateProfileMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, startTransition] = useTransition();
  const { pickFiles, sheets } = useFilePicker({ maxCount: 1, onPick: replacePhoto });

  /** Removes the photo if `files` is empty. */
  function replacePhoto(files: LocalFile[]): void {
    setErrorMessage(undefined);
    startTransition(async () => {
      try {
        const [avatarKey = null] = await dispatch(uploadFiles(files));
        await updateProfile({ avatarKey }).unwrap();
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
      }
      void dispatch(deleteLocalFiles(files));
    });
  }

  return (
    <View style={styles.field}>
      <UserAvatar user={user} size={104} />
      <Button
        label={user.avatarKey ? "Change photo" : "Add a photo"}
        variant="tonal"
        size="small"
        icon={CameraIcon}
        isLoading={isSaving}
        onPress={() => setIsMenuOpen(true)}
      />
      <FieldError message={errorMessage} />
      {isMenuOpen && (
        <ActionSheet
          actions={[
            ...PHOTO_SOURCES.map(({ source, ...row }) => ({
              ...row,
              onPress: () => pickFiles(source),
            })),
            !!user.avatarKey && {
              icon: TrashIcon,
              title: "Remove photo",
              isDestructive: true,
              onPress: () => replacePhoto([]),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
});
