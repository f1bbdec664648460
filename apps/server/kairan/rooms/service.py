"""Rooms and their members. A function that takes a `Room` expects it to be locked."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, update

from kairan.core.database import db
from kairan.core.errors import InvalidFieldError
from kairan.events.service import publish_event
from kairan.rooms.access import require_addable_users, require_creator
from kairan.rooms.log import NewEntry, commit_with_entry
from kairan.rooms.models import MessageKind, Room, RoomMember
from kairan.rooms.queries import find_direct_room_id, select_joined_room_ids, select_room_member_ids
from kairan.rooms.schemas import MAX_MEMBER_COUNT, CreateRoomRequest, RoomUpdatedEvent
from kairan.users.models import IS_ACTIVE_USER, User


def open_room(creator: User, request: CreateRoomRequest) -> UUID:
    """Create a room and return its id. Two people share one unnamed room."""
    other_ids = [user_id for user_id in dict.fromkeys(request.member_ids) if user_id != creator.id]
    if not other_ids:
        raise InvalidFieldError("memberIds", "Choose at least one other person.")
    member_ids = [creator.id, *other_ids]
    require_capacity(len(member_ids))

    if len(other_ids) == 1 and not request.name:
        # Both people lock the same row, so simultaneous requests create one room.
        db.session.get(User, min(member_ids), with_for_update={"key_share": True})
        if room_id := find_direct_room_id(*member_ids):
            return room_id

    require_addable_users(creator, other_ids)
    room = Room(org_id=creator.org_id, name=request.name or None, created_by=creator.id)
    db.session.add(room)
    db.session.flush()
    insert_members(room, member_ids)
    db.session.commit()

    publish_room_update(room.id)
    return room.id


def rename_room(user: User, room: Room, name: str | None) -> None:
    require_creator(user, room)
    if room.name == name:
        return
    room.name = name
    commit_with_entry(NewEntry(room.id, user.id, MessageKind.ROOM_RENAMED))
    publish_room_update(room.id)


def admit_members(user: User, room: Room, user_ids: Sequence[UUID]) -> None:
    require_creator(user, room)
    member_ids = set(db.session.scalars(select_room_member_ids(room.id)))
    new_ids = [user_id for user_id in dict.fromkeys(user_ids) if user_id not in member_ids]
    if not new_ids:
        return
    require_capacity(len(member_ids) + len(new_ids))
    require_addable_users(user, new_ids)

    insert_members(room, new_ids)
    commit_with_entry(
        NewEntry(room.id, user.id, MessageKind.MEMBERS_ADDED, mentioned_user_ids=new_ids)
    )
    publish_room_update(room.id)


def remove_member(user: User, room: Room, member_id: UUID) -> None:
    """Leave `room`, or as its creator remove someone else."""
    if member_id == user.id:
        entry = NewEntry(room.id, user.id, MessageKind.MEMBER_LEFT)
    else:
        require_creator(user, room)
        entry = NewEntry(
            room.id, user.id, MessageKind.MEMBER_REMOVED, mentioned_user_ids=[member_id]
        )
    if not delete_member(room, member_id):
        return
    commit_with_entry(entry)

    publish_room_update(room.id)
    publish_event(RoomUpdatedEvent(room_id=room.id), [member_id])


def set_muted(user: User, room_id: UUID, muted: bool) -> None:
    db.session.execute(
        update(RoomMember).filter_by(room_id=room_id, user_id=user.id).values(muted=muted)
    )
    db.session.commit()
    publish_event(RoomUpdatedEvent(room_id=room_id), [user.id])


def require_capacity(member_count: int) -> None:
    if member_count > MAX_MEMBER_COUNT:
        raise InvalidFieldError("memberIds", f"A room can have at most {MAX_MEMBER_COUNT} members.")


def insert_members(room: Room, user_ids: Collection[UUID]) -> None:
    db.session.add_all(
        RoomMember(
            room_id=room.id,
            user_id=user_id,
            joined_sequence_number=room.last_sequence_number,
            read_sequence_number=room.last_sequence_number,
        )
        for user_id in user_ids
    )


def delete_member(room: Room, user_id: UUID) -> bool:
    """End a membership in the caller's transaction. Return whether there was one."""
    transfer_ownership(user_id, Room.id == room.id)
    deletion = delete(RoomMember).filter_by(room_id=room.id, user_id=user_id)
    return db.session.scalar(deletion.returning(RoomMember.user_id)) is not None


def transfer_ownership(creator_id: UUID, *conditions: ColumnElement[bool]) -> Sequence[UUID]:
    """Pass each room of `creator_id` to its longest-standing member, without committing.

    A deactivated member takes over only if no active one is left. Return the rooms' ids.
    """
    successor_id = (
        select_room_member_ids(Room.id)
        .join(User)
        .where(User.id != creator_id)
        .order_by(~IS_ACTIVE_USER, RoomMember.joined_at, RoomMember.user_id)
        .limit(1)
        .scalar_subquery()
    )
    is_affected = and_(Room.created_by == creator_id, *conditions)
    # An update that waited for the lock itself would not see that a member has left meanwhile.
    db.session.execute(select(Room.id).where(is_affected).with_for_update(key_share=True))
    return db.session.scalars(
        update(Room)
        .where(is_affected)
        .values(created_by=func.coalesce(successor_id, Room.created_by))
        .returning(Room.id)
    ).all()


def claim_ownership(user_id: UUID) -> None:
    """Pass to `user_id` each of their rooms whose creator is deactivated, without committing."""
    db.session.execute(
        update(Room)
        .where(Room.id.in_(select_joined_room_ids(user_id)))
        .where(Room.created_by == User.id, ~IS_ACTIVE_USER)
        .values(created_by=user_id)
    )


def publish_room_update(room_id: UUID) -> None:
    publish_event(RoomUpdatedEvent(room_id=room_id), select_room_member_ids(room_id))
