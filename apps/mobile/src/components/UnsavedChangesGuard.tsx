import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import PencilOffIcon from "lucide-react-native/icons/pencil-off";
import { useState } from "react";

import { PromptSheet } from "./PromptSheet";

/** Asks before the screen closes, by button, gesture or Android's back, while `hasChanges`. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <PromptSheet
      icon={PencilOffIcon}
      tone="error"
      title="Discard your changes?"
      message="What you changed here hasn't been saved."
      acceptLabel="Discard"
      cancelLabel="Keep editing"
      onAccept={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
