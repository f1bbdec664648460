import { usePageItems } from "../../api/pagination";
import { NoResultsView } from "../../components/NoResultsView";
import { QueryList } from "../../components/QueryList";
import { SkeletonRows } from "../../components/Skeleton";
import { PostRow } from "../posts/PostRow";
import type { FeedFilter } from "../posts/postsApi";
import { useSearchPostsInfiniteQuery } from "./searchApi";

interface SearchResultsProps {
  filter: FeedFilter;
  hasFilters?: boolean;
  onClear: () => void;
}

export function SearchResults({ filter, hasFilters, onClear }: SearchResultsProps) {
  const query = useSearchPostsInfiniteQuery(filter);
  // `data` keeps the previous results on screen while the next ones load.
  const posts = usePageItems({ currentData: query.isFetching ? query.data : query.currentData });
  const { searchText = "" } = filter;

  return (
    <QueryList
      // A new search starts at the top.
      key={JSON.stringify(filter)}
      query={query}
      items={posts}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <PostRow post={item} searchText={searchText} />}
      emptyView={
        query.currentData ? (
          <NoResultsView searchText={searchText} hasFilters={hasFilters} onClear={onClear} />
        ) : (
          <SkeletonRows />
        )
      }
    />
  );
}
