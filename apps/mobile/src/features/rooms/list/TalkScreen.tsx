import { useNavigation } from "@react-navigation/native";
import MessageIcon from "lucide-react-native/icons/message-circle";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import type { Person } from "../../../api/schema";
import { EmptyView } from "../../../components/EmptyView";
import { FloatingButton } from "../../../components/FloatingButton";
import { NoResultsView } from "../../../components/NoResultsView";
import { QueryList } from "../../../components/QueryList";
import { Screen } from "../../../components/Screen";
import { SearchField } from "../../../components/SearchField";
import { ListSectionTitle } from "../../../components/SectionTitle";
import { SkeletonRows } from "../../../components/Skeleton";
import { TabHeader } from "../../../components/TabHeader";
import { OfflineBanner } from "../../connectivity/OfflineBanner";
import { useNameSearch } from "../../people/useNameSearch";
import { UserRow } from "../../users/UserRow";
import { useDirectRoom } from "../useDirectRoom";
import { ROOM_TILE_SIZE, RoomRow } from "./RoomRow";
import { useRoomSearch } from "./useRoomSearch";

export function TalkScreen() {
  const navigation = useNavigation();
  const { searchText, inputProps, clearSearch } = useNameSearch();
  const { roomsQuery, rooms, people, isSearching } = useRoomSearch(searchText);
  const { openDirectRoom } = useDirectRoom();
  const openNewRoom = () => navigation.navigate("NewRoom");

  function renderPerson(person: Person): ReactElement {
    return (
      <>
        {person === people[0] && <ListSectionTitle title="People" />}
        <UserRow
          user={person}
          avatarSize={ROOM_TILE_SIZE}
          subtitle={person.homeStoreName}
          aria-label={`Message ${person.displayName}`}
          onPress={() => openDirectRoom(person.id)}
        />
      </>
    );
  }

  function renderEmptyView(): ReactElement {
    if (isSearching) return <SkeletonRows />;
    if (searchText) return <NoResultsView searchText={searchText} onClear={clearSearch} />;
    return (
      <EmptyView
        icon={MessageIcon}
        title="Start a room with your teammates"
        message="Swap a shift or ask a quick question. Only the people you choose can see it."
        action={{ label: "New room", onPress: openNewRoom }}
      />
    );
  }

  const searchField = <SearchField {...inputProps} label="Search rooms and people" />;
  return (
    <Screen header={<TabHeader title="Talk" below={searchField} />}>
      <OfflineBanner text="Offline – showing saved messages" />
      <QueryList
        key={searchText}
        query={roomsQuery}
        items={rooms && [...rooms, ...people]}
        // Anchoring would follow a room that a new message moves to the top.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) =>
          "memberIds" in item ? <RoomRow room={item} /> : renderPerson(item)
        }
        emptyView={renderEmptyView()}
      />
      {!!rooms?.length && !searchText && (
        <FloatingButton icon={PlusIcon} label="New room" showsLabel onPress={openNewRoom} />
      )}
    </Screen>
  );
}
