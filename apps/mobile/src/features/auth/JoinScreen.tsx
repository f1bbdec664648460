import type { StaticScreenProps } from "@react-navigation/native";
import StoreIcon from "lucide-react-native/icons/store";
import UserRoundIcon from "lucide-react-native/icons/user-round";
import { useForm } from "react-hook-form";

import { fieldLimits } from "../../api/fieldLimits";
import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import { FormField } from "../../components/FormField";
import { useServerError } from "../../components/useServerError";
import { useAppDispatch } from "../../device/appServices";
import { buildRequiredTextRules } from "../../lib/validation";
import { useVerifyCodeMutation } from "./authApi";
import { AuthStep } from "./AuthStep";
import { INVITE_CODE_FIELD } from "./inviteCodeField";
import { saveTokens } from "./sessionThunks";

type JoinScreenProps = StaticScreenProps<{ email: string; code: string; inviteCode: string }>;

export function JoinScreen({ route }: JoinScreenProps) {
  const { email, code, inviteCode } = route.params;
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { inviteCode, displayName: "" } });
  const showServerError = useServerError(form);
  const [verifyCode, { isLoading }] = useVerifyCodeMutation();

  const submitForm = form.handleSubmit(async (values) => {
    const { data: tokens, error } = await verifyCode({ email, code, ...values });
    if (tokens) return dispatch(saveTokens(tokens));
    if (error.code !== "invalid_code") return showServerError(error);
    form.setError("root", { message: "Your e-mail code has expired. Go back and send a new one." });
  });

  return (
    <AuthStep
      icon={StoreIcon}
      title="Join your team"
      description="You're new here. Enter the invite code from your manager, and your name."
    >
      <FormField
        {...INVITE_CODE_FIELD}
        control={form.control}
        rules={{ required: "Enter your invite code." }}
      />
      <FormField
        control={form.control}
        name="displayName"
        rules={buildRequiredTextRules(
          fieldLimits.VerifyCodeRequest.displayName,
          "Enter your name.",
        )}
        label="Your name"
        placeholder="First and last name"
        icon={UserRoundIcon}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <FieldError message={form.formState.errors.root?.message} />
      <Button label="Join" isLoading={isLoading} onPress={submitForm} />
    </AuthStep>
  );
}
