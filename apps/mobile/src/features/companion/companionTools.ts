import type { LucideIcon } from "lucide-react-native";
import BriefcaseBusinessIcon from "lucide-react-native/icons/briefcase-business";
import ChartPieIcon from "lucide-react-native/icons/chart-pie";
import ClipboardCheckIcon from "lucide-react-native/icons/clipboard-check";

import type { LinkSettingsResponse } from "../../api/schema";

export type LinkField = keyof LinkSettingsResponse;

/** The tools whose addresses headquarters sets, in display order. */
export const COMPANION_TOOLS: { field: LinkField; title: string; icon: LucideIcon }[] = [
  { field: "surveyResultsUrl", title: "Survey results site", icon: ChartPieIcon },
  { field: "mysteryShopperUrl", title: "Mystery-shopper reports", icon: ClipboardCheckIcon },
  { field: "supervisorUrl", title: "Supervisor site", icon: BriefcaseBusinessIcon },
];
