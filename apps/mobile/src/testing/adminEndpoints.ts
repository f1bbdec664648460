import type { Role } from "../api/schema";
import { buildGroupDetails } from "./adminBuilders";
import { buildCurrentUser, buildPage } from "./builders";
import { mockEndpoint } from "./mockServer";

export function mockRole(role: Role) {
  mockEndpoint("get", "/me", buildCurrentUser({ role }));
}

export function mockStoreList() {
  mockEndpoint(
    "get",
    "/admin/groups",
    buildPage([buildGroupDetails({ id: "group-airport", name: "Airport" })]),
  );
}
