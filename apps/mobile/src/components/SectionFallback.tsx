import CloudAlertIcon from "lucide-react-native/icons/cloud-alert";

import { CompactTextProvider } from "../theme/CompactTextProvider";
import { useHasLargeText } from "../theme/useHasLargeText";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import type { QueryStatus } from "./QueryFallback";
import { SkeletonRows } from "./Skeleton";

interface SectionFallbackProps {
  query: QueryStatus;
  /** What `query` loads, such as "comments". */
  contentName: string;
}

/** The compact `QueryFallback`, for one section of a screen whose other content has loaded. */
export function SectionFallback({ query, contentName }: SectionFallbackProps) {
  const hasLargeText = useHasLargeText();
  if (!query.error || query.isFetching) return <SkeletonRows maxRowCount={2} />;

  return (
    <CompactTextProvider>
      <ListRow
        title={`The ${contentName} didn't load.`}
        titleWeight="medium"
        leading={!hasLargeText && <IconTile icon={CloudAlertIcon} tone="error" size={36} />}
        trailing={<Button label="Retry" variant="secondary" size="small" onPress={query.refetch} />}
      />
    </CompactTextProvider>
  );
}
