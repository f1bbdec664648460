import { skipToken } from "@reduxjs/toolkit/query";
import { compareDesc } from "date-fns/compareDesc";
import { useSelector } from "react-redux";

import { usePageItems } from "../../../api/pagination";
import type { RoomResponse } from "../../../api/schema";
import { containsWords } from "../../../lib/text";
import { selectCurrentUserId } from "../../auth/authSlice";
import { useSearchPeopleInfiniteQuery } from "../../people/peopleApi";
import { useListRoomsQuery } from "../roomsApi";
import { getDirectPartner, getRoomTitle } from "../roomTexts";
import { usePeopleScope } from "../usePeopleScope";

/** The rooms that match `searchText` by title or member, and the matching people without a room. */
export function useRoomSearch(searchText: string) {
  const currentUserId = useSelector(selectCurrentUserId);
  const scope = usePeopleScope();
  const roomsQuery = useListRoomsQuery();
  const peopleQuery = useSearchPeopleInfiniteQuery(searchText ? { scope, searchText } : skipToken);
  const matchingPeople = usePageItems(peopleQuery) ?? [];

  function isListed(room: RoomResponse): boolean {
    // Opening a room with someone shows them nothing until the first message.
    const isUnused = getDirectPartner(room) && room.lastSequenceNumber === 0;
    if (isUnused && room.createdBy !== currentUserId) return false;
    return (
      containsWords(getRoomTitle(room), searchText) ||
      matchingPeople.some((person) => room.memberIds.includes(person.id))
    );
  }

  const rooms = roomsQuery.data
    ?.filter(isListed)
    .sort((first, second) => compareDesc(first.lastMessageAt, second.lastMessageAt));
  const partnerIds = new Set(rooms?.map((room) => getDirectPartner(room)?.id));
  const people = matchingPeople.filter((person) => !partnerIds.has(person.id));
  return { roomsQuery, rooms, people, isSearching: peopleQuery.isFetching };
}
