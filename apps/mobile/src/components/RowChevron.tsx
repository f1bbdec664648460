import ChevronRightIcon from "lucide-react-native/icons/chevron-right";

import { Icon } from "./Icon";

/** Ends a row that opens a screen or a sheet. */
export function RowChevron() {
  return <Icon icon={ChevronRightIcon} size={18} color="onSurfaceMuted" />;
}
