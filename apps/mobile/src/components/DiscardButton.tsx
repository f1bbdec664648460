import type { LucideIcon } from "lucide-react-native";
import TrashIcon from "lucide-react-native/icons/trash";
import { useState } from "react";

import { Button } from "./Button";
import { PromptSheet } from "./PromptSheet";

interface DiscardButtonProps {
  label: string;
  icon?: LucideIcon;
  prompt: { title: string; message: string; acceptLabel: string; cancelLabel: string };
  onDiscard: () => void;
}

/** A button that asks before it deletes data that exists only on this phone. */
export function DiscardButton({ label, icon, prompt, onDiscard }: DiscardButtonProps) {
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant="secondary"
        size="small"
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <PromptSheet
          {...prompt}
          icon={TrashIcon}
          tone="error"
          onAccept={onDiscard}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
