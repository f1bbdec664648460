import type { LucideIcon } from "lucide-react-native";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";

import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Text } from "./Text";

export interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  value?: string;
  /** Null for a row that acts at once instead of opening a screen. */
  trailingIcon?: LucideIcon | null;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A row of a settings card or an action sheet. */
export function MenuRow({
  icon,
  value,
  trailingIcon = ChevronRightIcon,
  isDestructive = false,
  ...rowProps
}: MenuRowProps) {
  const color = isDestructive ? "error" : undefined;

  return (
    <ListRow
      {...rowProps}
      titleColor={color}
      titleWeight="medium"
      leading={<Icon icon={icon} color={color} />}
      trailing={
        <>
          {!!value && (
            <Text variant="bodySmall" color="onSurfaceMuted">
              {value}
            </Text>
          )}
          {trailingIcon && <Icon icon={trailingIcon} size={18} color="onSurfaceMuted" />}
        </>
      }
    />
  );
}
