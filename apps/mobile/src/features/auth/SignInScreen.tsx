import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import MailIcon from "lucide-react-native/icons/mail";
import TicketIcon from "lucide-react-native/icons/ticket";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import { FormField } from "../../components/FormField";
import { Screen } from "../../components/Screen";
import { ScrollContent } from "../../components/ScrollContent";
import { Text } from "../../components/Text";
import { useServerError } from "../../components/useServerError";
import { spacing } from "../../theme/tokens";
import { useSendCodeMutation } from "./authApi";
import { INVITE_CODE_FIELD } from "./inviteCodeField";
import { SignInHero } from "./SignInHero";

type SignInScreenProps = StaticScreenProps<{ inviteCode?: string } | undefined>;

export function SignInScreen({ route }: SignInScreenProps) {
  const navigation = useNavigation();
  const linkedInviteCode = route.params?.inviteCode ?? "";
  const form = useForm({ values: { email: "", inviteCode: linkedInviteCode } });
  const showServerError = useServerError(form);
  const [hasInvite, setHasInvite] = useState(false);
  const [sendCode, { isLoading }] = useSendCodeMutation();
  const showsInviteField = hasInvite || linkedInviteCode !== "";

  const submitForm = form.handleSubmit(async (values) => {
    const email = values.email.trim();
    const { error } = await sendCode({ email });
    if (error) return showServerError(error);
    navigation.navigate("Code", { email, inviteCode: values.inviteCode });
  });

  return (
    <Screen header={<SignInHero />}>
      <ScrollContent contentContainerStyle={styles.content}>
        {showsInviteField && (
          <FormField {...INVITE_CODE_FIELD} control={form.control} autoFocus={hasInvite} />
        )}
        <FormField
          control={form.control}
          name="email"
          rules={{ required: "Enter your e-mail address." }}
          label="E-mail address"
          placeholder="name@example.com"
          icon={MailIcon}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
        <FieldError message={form.formState.errors.root?.message} />
        <Button label="Send me a code" isLoading={isLoading} onPress={submitForm} />
        <Text variant="bodySmall" color="onSurfaceMuted" align="center">
          No password. We'll e-mail you a 6-digit code.
        </Text>
        {!showsInviteField && (
          <View style={styles.footer}>
            <Button
              label="I have an invite code"
              variant="secondary"
              icon={TicketIcon}
              onPress={() => setHasInvite(true)}
            />
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xxl },
  footer: { marginTop: "auto" },
});
