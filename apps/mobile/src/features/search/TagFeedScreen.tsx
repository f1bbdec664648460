import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import TagIcon from "lucide-react-native/icons/tag";

import { usePageItems } from "../../api/pagination";
import { EmptyView } from "../../components/EmptyView";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SearchField } from "../../components/SearchField";
import { useSearchField } from "../../components/useSearchField";
import { formatCount } from "../../lib/text";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { useJoinedGroup } from "../groups/useJoinedGroup";
import { PostRow } from "../posts/PostRow";
import { useListPostsInfiniteQuery } from "../posts/postsApi";
import { useListTagsQuery } from "../tags/tagsApi";
import { MAX_SEARCH_LENGTH } from "./searchApi";
import { SearchResults } from "./SearchResults";

type TagFeedParams = { groupId: string; tagId: string };

export function TagFeedScreen({ route }: StaticScreenProps<TagFeedParams>) {
  const { groupId, tagId } = route.params;
  const group = useJoinedGroup(groupId);
  const tag = useListTagsQuery({ groupId }).currentData?.find(({ id }) => id === tagId);
  const { searchText, inputProps, clearSearch } = useSearchField(MAX_SEARCH_LENGTH);

  return (
    <Screen
      header={
        <ScreenHeader
          title={tag?.name ?? "Tag"}
          subtitle={group && tag && `${group.name} · ${formatCount(tag.postCount, "post")}`}
          below={<SearchField label="Search in this tag" {...inputProps} />}
        />
      }
    >
      <OfflineBanner />
      {searchText ? (
        <SearchResults filter={{ groupId, tagId, searchText }} onClear={clearSearch} />
      ) : (
        <TaggedPosts key={tagId} groupId={groupId} tagId={tagId} />
      )}
    </Screen>
  );
}

function TaggedPosts({ groupId, tagId }: TagFeedParams) {
  const navigation = useNavigation();
  const postsQuery = useListPostsInfiniteQuery({ groupId, tagId });
  return (
    <QueryList
      query={postsQuery}
      items={usePageItems(postsQuery)}
      renderItem={({ item }) => <PostRow post={item} />}
      emptyView={
        <EmptyView
          icon={TagIcon}
          title="No posts with this tag"
          message="Add the tag when you write a post, and it will show up here."
          action={{
            label: "Write a post",
            onPress: () => navigation.navigate("NewPost", { groupId }),
          }}
        />
      }
    />
  );
}
