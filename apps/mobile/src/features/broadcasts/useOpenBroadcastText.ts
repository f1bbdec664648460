import { formatNumber } from "../../lib/text";
import { useGetOpenBroadcastCountQuery } from "./broadcastsApi";

/** Says how many broadcasts still wait for a confirmation. Undefined until that is known. */
export function useOpenBroadcastText(): string | undefined {
  const broadcastCount = useGetOpenBroadcastCountQuery().data?.broadcastCount;
  if (broadcastCount === undefined) return undefined;
  return broadcastCount > 0 ? `${formatNumber(broadcastCount)} open` : "None open";
}
