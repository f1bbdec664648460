import { useGetCurrentUserQuery } from "../auth/authApi";
import type { PeopleFilter } from "../people/peopleApi";

/** Whom the current user may pick for a room. */
export function usePeopleScope(): PeopleFilter["scope"] {
  return useGetCurrentUserQuery().data?.role === "hq_admin" ? "organization" : "shared_groups";
}
