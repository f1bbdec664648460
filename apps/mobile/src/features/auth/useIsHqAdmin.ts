import { useGetCurrentUserQuery } from "./authApi";

export function useIsHqAdmin(): boolean {
  return useGetCurrentUserQuery().data?.role === "hq_admin";
}
