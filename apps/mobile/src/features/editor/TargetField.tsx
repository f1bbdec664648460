import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";

import type { JoinedGroup } from "../../api/schema";
import { ActionSheet } from "../../components/ActionSheet";
import { Chip } from "../../components/Chip";
import type { MenuRowProps } from "../../components/MenuRow";
import { Text } from "../../components/Text";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { useIsHqAdmin } from "../auth/useIsHqAdmin";
import { GROUP_ICONS } from "../groups/GroupTile";
import { describeTarget } from "../posts/broadcastTarget";
import type { PostFormValues } from "./postForm";

interface TargetFieldProps {
  groups: JoinedGroup[];
  onChooseStores: () => void;
}

export function TargetField({ groups, onChooseStores }: TargetFieldProps) {
  const styles = useStyles();
  const isHqAdmin = useIsHqAdmin();
  const { control, setValue } = useFormContext<PostFormValues>();
  const [groupId, broadcastTarget] = useWatch({ control, name: ["groupId", "broadcastTarget"] });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectGroup(group: JoinedGroup): void {
    setValue("groupId", group.id, { shouldDirty: true });
    setValue("broadcastTarget", null, { shouldDirty: true });
  }

  const options: MenuRowProps[] = groups.map((group) => ({
    icon: GROUP_ICONS[group.type],
    title: group.name,
    isSelected: !broadcastTarget && group.id === groupId,
    onPress: () => selectGroup(group),
  }));
  if (isHqAdmin) {
    options.unshift(
      {
        icon: MegaphoneIcon,
        title: "All stores",
        isSelected: broadcastTarget === "allStores",
        onPress: () => setValue("broadcastTarget", "allStores", { shouldDirty: true }),
      },
      {
        icon: GROUP_ICONS.store,
        title: "Choose stores",
        subtitle: Array.isArray(broadcastTarget) ? describeTarget(broadcastTarget) : undefined,
        isSelected: Array.isArray(broadcastTarget),
        onPress: onChooseStores,
      },
    );
  }
  const target = options.find((option) => option.isSelected);
  const targetName = target?.subtitle ?? target?.title ?? "Choose a group";

  return (
    <View style={styles.row}>
      <Text color="onSurfaceMuted">To</Text>
      <Chip
        text={targetName}
        aria-label={`Post to: ${targetName}`}
        tone={broadcastTarget ? "violet" : "neutral"}
        leadingIcon={target?.icon}
        trailingIcon={ChevronDownIcon}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet title="Post to" actions={options} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
}));
