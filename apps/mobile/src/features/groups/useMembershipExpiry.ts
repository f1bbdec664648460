import { isPast } from "date-fns/isPast";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { baseApi } from "../../api/baseApi";
import { useAppDispatch } from "../../device/appServices";
import { selectIsOnline } from "../connectivity/connectivitySlice";
import { useListGroupsQuery } from "./groupsApi";
import { removeExpiredGroups } from "./removeExpiredGroups";

// An interval, because a timeout cannot span 30 days and stalls while the phone sleeps.
const CHECK_INTERVAL_MS = 3_000;

/** Drops a help store from the group list when it expires. The server sends no event for that. */
export function useMembershipExpiry(): void {
  const dispatch = useAppDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { data: groups } = useListGroupsQuery();

  useEffect(() => {
    const expiryTimes = groups?.flatMap((group) => group.membershipExpiresAt ?? []);
    if (!expiryTimes?.length) return;

    const timer = setInterval(() => {
      if (!expiryTimes.some((time) => isPast(time))) return;
      if (isOnline) {
        dispatch(baseApi.util.invalidateTags(["Groups", "GroupCounts", "UnconfirmedPosts"]));
      } else {
        dispatch(removeExpiredGroups());
      }
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, groups, isOnline]);
}
