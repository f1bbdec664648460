import type { Mention, MessageSummary, RoomResponse, UserSummary } from "../../api/schema";
import { formatCount, getFirstName } from "../../lib/text";
import type { DraftFile } from "../attachments/localFiles";

const MAX_NAME_COUNT = 3;

/** The other person of an unnamed room of two. */
export function getDirectPartner(room: RoomResponse): UserSummary | undefined {
  return !room.name && room.memberIds.length === 2 ? room.previewMembers[0] : undefined;
}

export function getRoomTitle(room: RoomResponse): string {
  if (room.name) return room.name;
  if (room.memberIds.length === 1) return "Only you";
  return (
    getDirectPartner(room)?.displayName ??
    joinFirstNames(room.previewMembers, room.memberIds.length - 1)
  );
}

/** "Maya, Tom and Hana", or "Maya, Tom and 4 others". `people` may be the start of a longer list. */
export function joinFirstNames(people: Mention[], totalCount = people.length): string {
  const names = people.map((person) => getFirstName(person.displayName));
  const shownCount = MAX_NAME_COUNT - 1;
  const parts =
    totalCount > MAX_NAME_COUNT
      ? [...names.slice(0, shownCount), formatCount(totalCount - shownCount, "other")]
      : names;
  return [parts.slice(0, -1).join(", "), parts.at(-1)].filter(Boolean).join(" and ");
}

/** One line for the content of a user's message. */
export function summarizeContent(text: string | null, file: DraftFile | null): string {
  if (text) return text.replace(/\s+/g, " ");
  return file?.kind === "document" ? file.fileName : "Photo";
}

/** The sentence of a system line, or null if `message` is none. */
export function describeSystemLine(
  { kind, sender, mentions }: MessageSummary,
  currentUserId: string | undefined,
): string | null {
  const actor = sender.id === currentUserId ? "You" : getFirstName(sender.displayName);
  const subjects = joinFirstNames(
    mentions.map((user) => (user.id === currentUserId ? { ...user, displayName: "you" } : user)),
  );
  return {
    room_renamed: `${actor} renamed the room`,
    members_added: `${actor} added ${subjects}`,
    member_removed: `${actor} removed ${subjects}`,
    member_left: `${actor} left`,
    tombstone: null,
    user: null,
  }[kind];
}
