import CircleCheckBigIcon from "lucide-react-native/icons/circle-check-big";
import { useController } from "react-hook-form";

import { IconTile } from "../../components/IconTile";
import { SwitchRow } from "../../components/SwitchRow";
import { useHasLargeText } from "../../theme/useHasLargeText";
import type { PostFormValues } from "./postForm";

export function RequireConfirmationField() {
  const { field } = useController<PostFormValues, "requiresConfirm">({ name: "requiresConfirm" });
  const hasLargeText = useHasLargeText();
  return (
    <SwitchRow
      title="Require confirmation"
      subtitle="Pinned until each person confirms"
      leading={!hasLargeText && <IconTile icon={CircleCheckBigIcon} tone="warning" size={36} />}
      value={field.value}
      onValueChange={field.onChange}
    />
  );
}
