import type { AppDispatch } from "../../../device/appServices";
import type { Navigation } from "../../groups/useOpenGroup";
import type { Headline } from "../noticeTypes";

/** How a notice describes and opens its source. */
export interface SourcePresentation {
  /** Replaces the default headline of the notice's type. */
  headline?: Headline;
  detail: string;
  /** Absent when there is nothing to open, in which case `detail` says why. */
  openSource?: (navigation: Navigation, dispatch: AppDispatch) => void;
}
