import CloudAlertIcon from "lucide-react-native/icons/cloud-alert";
import LockIcon from "lucide-react-native/icons/lock";

import { getErrorMessage, isForbiddenError, isNotFoundError } from "../api/apiError";
import { EmptyView } from "./EmptyView";
import { SkeletonRows } from "./Skeleton";

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** What a screen shows while `query` has no data: skeleton rows, or the error with Retry. */
export function QueryFallback({ query }: { query: QueryStatus }) {
  if (!query.error || query.isFetching) return <SkeletonRows />;

  const message = getErrorMessage(query.error);
  if (isNotFoundError(query.error) || isForbiddenError(query.error)) {
    return <EmptyView icon={LockIcon} tone="slate" title="Not available" message={message} />;
  }
  return (
    <EmptyView
      icon={CloudAlertIcon}
      tone="error"
      title="This didn't load"
      message={message}
      action={{ label: "Retry", onPress: query.refetch }}
    />
  );
}
