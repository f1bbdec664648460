import { useNavigation } from "@react-navigation/native";
import CloudAlertIcon from "lucide-react-native/icons/cloud-alert";
import LockIcon from "lucide-react-native/icons/lock";

import { getErrorMessage, isForbiddenError, isNotFoundError } from "../api/apiError";
import { EmptyView } from "./EmptyView";
import { SkeletonRows } from "./Skeleton";

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => Promise<{ error?: unknown }>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  /** Leaves content that the user may not see. Defaults to closing the screen. */
  onClose?: () => void;
}

/** What a screen shows while `query` has no data: skeleton rows, or the error with Retry. */
export function QueryFallback({ query, onClose }: QueryFallbackProps) {
  const navigation = useNavigation();
  if (!query.error || query.isFetching) return <SkeletonRows />;

  const message = getErrorMessage(query.error);
  if (isNotFoundError(query.error) || isForbiddenError(query.error)) {
    const onPress = onClose ?? (navigation.canGoBack() ? navigation.goBack : undefined);
    return (
      <EmptyView
        icon={LockIcon}
        tone="slate"
        title="Not available"
        message={message}
        action={onPress && { label: "Go back", onPress }}
      />
    );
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
