import TrashIcon from "lucide-react-native/icons/trash";

import { EmptyView } from "../../components/EmptyView";

export function RemovedPostView() {
  return <EmptyView icon={TrashIcon} tone="slate" title="This post was removed" />;
}
