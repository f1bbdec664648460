import { useNavigation } from "@react-navigation/native";
import LockIcon from "lucide-react-native/icons/lock";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { fieldLimits } from "../../api/fieldLimits";
import type { CurrentUser } from "../../api/schema";
import { FormField } from "../../components/FormField";
import { IconText } from "../../components/IconText";
import { Text } from "../../components/Text";
import { useServerError } from "../../components/useServerError";
import { buildRequiredTextRules } from "../../lib/validation";
import { spacing } from "../../theme/tokens";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { FormFallbackScreen } from "../connectivity/FormFallbackScreen";
import { FormScreen } from "../connectivity/FormScreen";
import { useUpdateProfileMutation } from "./profileApi";
import { ProfilePhotoField } from "./ProfilePhotoField";

const TITLE = "Edit profile";
const NAME_RULES = buildRequiredTextRules(
  fieldLimits.UpdateProfileRequest.displayName,
  "Enter the name your team knows you by.",
);

export function EditProfileScreen() {
  const userQuery = useGetCurrentUserQuery();
  if (userQuery.data) return <ProfileForm user={userQuery.data} />;

  return <FormFallbackScreen title={TITLE} query={userQuery} />;
}

function ProfileForm({ user }: { user: CurrentUser }) {
  const navigation = useNavigation();
  const form = useForm({ values: { displayName: user.displayName } });
  const showServerError = useServerError(form);
  const [updateProfile] = useUpdateProfileMutation();
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (values) => {
    const { error } = await updateProfile(values);
    if (error) return showServerError(error);
    navigation.goBack();
  });

  return (
    <FormScreen
      title={TITLE}
      submitLabel="Save"
      isSubmitting={isSubmitting}
      hasChanges={isDirty}
      errorMessage={errors.root?.message}
      onSubmit={submitForm}
    >
      <ProfilePhotoField user={user} />
      <FormField
        control={form.control}
        name="displayName"
        rules={NAME_RULES}
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <View style={styles.address}>
        <Text variant="label" color="onSurfaceVariant">
          E-mail address
        </Text>
        <Text variant="bodyLarge">{user.email}</Text>
        <IconText
          icon={LockIcon}
          text="Only you, your store's managers and headquarters can see your address."
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  address: { gap: spacing.sm, paddingTop: spacing.sm },
});
