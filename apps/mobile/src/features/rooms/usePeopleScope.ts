import { useIsHqAdmin } from "../auth/useIsHqAdmin";
import type { PeopleFilter } from "../people/peopleApi";

/** Whom the current user may pick for a room. */
export function usePeopleScope(): PeopleFilter["scope"] {
  return useIsHqAdmin() ? "organization" : "shared_groups";
}
