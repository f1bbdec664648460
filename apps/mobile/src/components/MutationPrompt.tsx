import { type ComponentProps, useState } from "react";

import { PromptSheet } from "./PromptSheet";

export interface MutationPromptProps extends Omit<
  ComponentProps<typeof PromptSheet>,
  "isLoading" | "onAccept"
> {
  sendMutation: () => Promise<{ error?: unknown }>;
  onSuccess?: () => void;
}

/** A `PromptSheet` that sends a mutation when accepted, and stays open if that fails. */
export function MutationPrompt({ sendMutation, onSuccess, ...sheetProps }: MutationPromptProps) {
  const [isLoading, setIsLoading] = useState(false);

  async function acceptPrompt(): Promise<void> {
    setIsLoading(true);
    const { error } = await sendMutation();
    setIsLoading(false);
    if (error) return;
    sheetProps.onClose();
    onSuccess?.();
  }

  return <PromptSheet {...sheetProps} isLoading={isLoading} onAccept={acceptPrompt} />;
}
