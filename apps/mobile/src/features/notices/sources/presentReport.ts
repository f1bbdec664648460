import type { ReportNoticeSource } from "../../../api/schema";
import { openExternalUrl } from "../../../components/openExternalUrl";
import type { SourcePresentation } from "./SourcePresentation";

export function presentReport({ storeName, title, url }: ReportNoticeSource): SourcePresentation {
  return { detail: `${storeName} · ${title}`, openSource: () => openExternalUrl(url) };
}
