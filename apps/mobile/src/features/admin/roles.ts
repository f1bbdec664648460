import type { Role } from "../../api/schema";

export const ROLES: Role[] = ["employee", "manager", "hq_admin"];

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  employee: "Reads, posts and confirms in their store.",
  manager: "Asks for confirmations, invites staff and approves helpers in their store.",
  hq_admin: "Belongs to headquarters, runs every store and posts to all of them.",
};
