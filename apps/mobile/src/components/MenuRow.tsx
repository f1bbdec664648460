import type { LucideIcon } from "lucide-react-native";
import CheckIcon from "lucide-react-native/icons/check";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";

import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Text } from "./Text";

export interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  value?: string;
  /** The number of items that wait for the user. */
  badgeCount?: number;
  /** Null for a row that acts at once instead of opening a screen. */
  trailingIcon?: LucideIcon | null;
  isDestructive?: boolean;
  isSelected?: boolean;
  role?: "link";
  onPress: () => void;
}

/** A row of a settings card or an action sheet. */
export function MenuRow({
  icon,
  value,
  badgeCount = 0,
  trailingIcon = ChevronRightIcon,
  isDestructive = false,
  isSelected,
  ...rowProps
}: MenuRowProps) {
  const color = isDestructive ? "error" : undefined;

  return (
    <ListRow
      {...rowProps}
      aria-selected={isSelected}
      titleColor={color}
      titleWeight="medium"
      leading={<Icon icon={icon} color={color} />}
      accessory={
        !!value && (
          <Text variant="bodySmall" color="onSurfaceMuted">
            {value}
          </Text>
        )
      }
      trailing={
        <>
          <CountBadge count={badgeCount} tone="warningSolid" />
          {isSelected && <Icon icon={CheckIcon} color="primary" />}
          {trailingIcon && <Icon icon={trailingIcon} size={18} color="onSurfaceMuted" />}
        </>
      }
    />
  );
}
