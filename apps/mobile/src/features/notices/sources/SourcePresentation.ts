import type { NavigationProp } from "@react-navigation/native";

import type { AppDispatch } from "../../../device/appServices";
import type { Headline } from "../noticeTypes";

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, "navigate">;

/** How a notice describes and opens its source. */
export interface SourcePresentation {
  /** Replaces the default headline of the notice's type. */
  headline?: Headline;
  detail: string;
  /** Absent when there is nothing to open, in which case `detail` says why. */
  openSource?: (navigation: Navigation, dispatch: AppDispatch) => void;
}
