import PaperclipIcon from "lucide-react-native/icons/paperclip";

import { IconText } from "../../components/IconText";
import { formatCount } from "../../lib/text";
import type { DraftFile } from "./localFiles";

/** Counts the files that `ImageGrid` does not show. */
export function DocumentCount({ files }: { files: DraftFile[] }) {
  const documentCount = files.filter((file) => file.kind === "document").length;
  if (documentCount === 0) return null;
  return <IconText icon={PaperclipIcon} text={formatCount(documentCount, "file")} />;
}
