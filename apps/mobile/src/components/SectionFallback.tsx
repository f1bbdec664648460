import { Button } from "./Button";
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
  if (!query.error || query.isFetching) return <SkeletonRows maxRowCount={2} />;

  return (
    <ListRow
      title={`The ${contentName} didn't load.`}
      titleWeight="regular"
      trailing={<Button label="Retry" variant="secondary" size="small" onPress={query.refetch} />}
    />
  );
}
