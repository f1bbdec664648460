import { formatCount } from "../../lib/text";

/** The detail of a shortcut card that counts the posts that wait for the user. */
export function describePostCount(postCount: number): string {
  return postCount > 0 ? formatCount(postCount, "post") : "All done";
}
