import { addSeconds } from "date-fns/addSeconds";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { getErrorMessage } from "../../api/apiError";
import { Text } from "../../components/Text";
import { showToast } from "../../components/toast";
import { Touchable } from "../../components/Touchable";
import { MIN_TOUCH_SIZE } from "../../theme/tokens";
import { useSendCodeMutation } from "./authApi";

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps) {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const [sendCode, { isLoading }] = useSendCodeMutation();
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    // Compares clock times, because timers stop while the user is in the mail app.
    const endTime = addSeconds(new Date(), RESEND_DELAY_SECONDS);
    const timer = setInterval(
      () =>
        setRemainingSeconds(differenceInSeconds(endTime, new Date(), { roundingMethod: "round" })),
      1000,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    const { error } = await sendCode({ email });
    if (error) return showToast("error", getErrorMessage(error));
    showToast("success", "A new code is on its way.");
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    onSent();
  }

  return (
    <Touchable disabled={isWaiting || isLoading} onPress={resendCode} style={styles.button}>
      {isWaiting ? (
        <Text color="onSurfaceMuted">
          Send a new code in 0:{String(remainingSeconds).padStart(2, "0")}
        </Text>
      ) : (
        <Text weight="semibold" color="primary">
          Send a new code
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
