import type { Role, UserSummary } from "../../api/schema";
import { formatTimeInSentence } from "../../lib/dates";

export const ROLE_NAMES: Record<Role, string> = {
  employee: "Employee",
  manager: "Manager",
  hq_admin: "HQ admin",
};

export function describePrivateTime({ statusUntil }: UserSummary): string {
  return statusUntil ? `Private time until ${formatTimeInSentence(statusUntil)}` : "Private time";
}
