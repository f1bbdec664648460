import StoreIcon from "lucide-react-native/icons/store";

import { EmptyView } from "../../components/EmptyView";
import { QueryFallback } from "../../components/QueryFallback";
import { useListGroupsQuery } from "./groupsApi";

/** What a group's tab shows while `useCurrentGroup` returns nothing. */
export function NoGroupView() {
  const groupsQuery = useListGroupsQuery();
  if (!groupsQuery.data) return <QueryFallback query={groupsQuery} />;

  return (
    <EmptyView
      icon={StoreIcon}
      tone="slate"
      title="Your store is archived"
      message="Ask headquarters to move you to another store."
    />
  );
}
