import { weakMapMemoize } from "@reduxjs/toolkit";

import { baseApi } from "../../api/baseApi";
import type { UserSummary } from "../../api/schema";
import type { AppThunk } from "../../device/appServices";

function isUser(value: object): value is UserSummary {
  return "displayName" in value && "statusUntil" in value;
}

/** Finds the users at any depth of a response: authors, members, senders. */
function findUsers(data: unknown): UserSummary[] {
  if (typeof data !== "object" || data === null) return [];
  return isUser(data) ? [data] : Object.values(data).flatMap(findUsers);
}

const findUsersMemoized = weakMapMemoize(findUsers);

export function listCachedUsers(state: RootState): UserSummary[] {
  return Object.values(state.api.queries).flatMap((query) => findUsersMemoized(query?.data));
}

/** Applies `changes` to each matching user in every cached response, without a request. */
export function updateCachedUsers(
  isMatch: (user: UserSummary) => boolean,
  changes: Partial<UserSummary>,
): AppThunk {
  function applyChanges(draft: unknown): void {
    for (const user of findUsers(draft).filter(isMatch)) Object.assign(user, changes);
  }

  return (dispatch, getState) => {
    for (const query of Object.values(getState().api.queries)) {
      if (!query || !findUsersMemoized(query.data).some(isMatch)) continue;
      // The type of `baseApi` lists none of the endpoints that features inject.
      const endpointName = query.endpointName as never;
      const argument = query.originalArgs as never;
      dispatch(baseApi.util.updateQueryData(endpointName, argument, applyChanges));
    }
  };
}

export function replaceCachedUser(user: UserSummary): AppThunk {
  const { id, displayName, role, status, statusUntil, avatarKey } = user;
  const changes = { displayName, role, status, statusUntil, avatarKey };
  return updateCachedUsers((cachedUser) => cachedUser.id === id, changes);
}
