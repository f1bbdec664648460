import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import MailOpenIcon from "lucide-react-native/icons/mail-open";
import { useState } from "react";

import { getErrorMessage } from "../../api/apiError";
import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { useAppDispatch } from "../../device/appServices";
import { useVerifyCodeMutation } from "./authApi";
import { AuthStep } from "./AuthStep";
import { CODE_LENGTH, CodeInput } from "./CodeInput";
import { ResendCodeButton } from "./ResendCodeButton";
import { saveTokens } from "./sessionThunks";

type CodeScreenProps = StaticScreenProps<{ email: string; inviteCode: string }>;

export function CodeScreen({ route }: CodeScreenProps) {
  const { email, inviteCode } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [typedCode, setTypedCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const [verifyCode, { isLoading }] = useVerifyCodeMutation();

  async function submitCode(code: string): Promise<void> {
    if (code.length < CODE_LENGTH) return setErrorMessage(`Enter all ${CODE_LENGTH} digits.`);

    const { data: tokens, error } = await verifyCode({ email, code });
    if (tokens) return dispatch(saveTokens(tokens));
    if (error.code === "invite_required") {
      return navigation.navigate("Join", { email, code, inviteCode });
    }
    setErrorMessage(getErrorMessage(error));
  }

  function changeCode(code: string): void {
    if (code === typedCode) return;
    setTypedCode(code);
    setErrorMessage(undefined);
    if (code.length === CODE_LENGTH) void submitCode(code);
  }

  return (
    <AuthStep
      icon={MailOpenIcon}
      title="Check your e-mail"
      description={
        <>
          Enter the code we sent to{" "}
          <Text variant="bodyLarge" weight="semibold" color="onSurfaceVariant">
            {email}
          </Text>
          . It works for 10 minutes.
        </>
      }
    >
      <CodeInput code={typedCode} errorMessage={errorMessage} onChange={changeCode} />
      <Button label="Continue" isLoading={isLoading} onPress={() => submitCode(typedCode)} />
      <ResendCodeButton email={email} onSent={() => changeCode("")} />
    </AuthStep>
  );
}
