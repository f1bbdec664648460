import { useState } from "react";

import { MenuRow, type MenuRowProps } from "./MenuRow";
import { MutationPrompt, type MutationPromptProps } from "./MutationPrompt";

interface PromptRowProps extends Pick<MenuRowProps, "icon" | "title"> {
  prompt: Omit<MutationPromptProps, "icon" | "onClose">;
}

/** A menu row that asks before it sends a mutation. */
export function PromptRow({ icon, title, prompt }: PromptRowProps) {
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={icon}
        title={title}
        trailingIcon={null}
        isDestructive={prompt.tone === "error"}
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <MutationPrompt {...prompt} icon={icon} onClose={() => setIsPromptOpen(false)} />
      )}
    </>
  );
}
