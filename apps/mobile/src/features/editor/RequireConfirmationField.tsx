import CircleCheckBigIcon from "lucide-react-native/icons/circle-check-big";
import { useController } from "react-hook-form";

import { IconTile } from "../../components/IconTile";
import { SwitchRow } from "../../components/SwitchRow";
import type { PostFormValues } from "./postForm";

export function RequireConfirmationField() {
  const { field } = useController<PostFormValues, "requiresConfirm">({ name: "requiresConfirm" });
  return (
    <SwitchRow
      title="Require confirmation"
      subtitle="Pinned until each person confirms"
      leading={<IconTile icon={CircleCheckBigIcon} tone="warning" size={36} />}
      value={field.value}
      onValueChange={field.onChange}
    />
  );
}
