import CheckIcon from "lucide-react-native/icons/check";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import type { JoinedGroup } from "../../api/schema";
import { ActionSheet } from "../../components/ActionSheet";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { GROUP_ICONS } from "../groups/GroupTile";
import type { PostFormValues } from "./postForm";

export function TargetField({ groups }: { groups: JoinedGroup[] }) {
  const styles = useStyles();
  const { field } = useController<PostFormValues, "groupId">({ name: "groupId" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const target = groups.find((group) => group.id === field.value);
  const targetName = target?.name ?? "Choose a group";

  return (
    <View style={styles.row}>
      <Text color="onSurfaceMuted">To</Text>
      <Chip
        text={targetName}
        aria-label={`Post to: ${targetName}`}
        leadingIcon={target && GROUP_ICONS[target.type]}
        trailingIcon={ChevronDownIcon}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Post to"
          actions={groups.map((group) => ({
            icon: GROUP_ICONS[group.type],
            title: group.name,
            trailingIcon: group === target ? CheckIcon : null,
            onPress: () => field.onChange(group.id),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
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
