from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from kairan.core.database import IdExpression, db, is_among
from kairan.core.pagination import PageQuery, paginate_descending
from kairan.core.rows import fetch_responses
from kairan.groups.queries import HOME_STORE_NAME
from kairan.rooms.message_queries import get_summaries_by_id
from kairan.rooms.models import Message, MessageKind, Room, RoomMember
from kairan.rooms.schemas import RoomMemberResponse, RoomPage, RoomResponse
from kairan.users.access import VIEWER_ID
from kairan.users.models import IS_ACTIVE_USER, User
from kairan.users.queries import USER_SUMMARY_COLUMNS
from kairan.users.schemas import UserSummary

PREVIEW_MEMBER_COUNT = 3

AnyMember = aliased(RoomMember)

MEMBER_IDS = select(
    func.array_agg(aggregate_order_by(AnyMember.user_id, AnyMember.joined_at, AnyMember.user_id))
).where(AnyMember.room_id == Room.id)
UNREAD_COUNT = select(func.count()).where(
    Message.room_id == Room.id,
    Message.sequence_number > RoomMember.read_sequence_number,
    Message.kind == MessageKind.USER,
    Message.sender_id != VIEWER_ID,
    ~Message.deleted,
)
LAST_MESSAGE_ID = (
    select(Message.id)
    .where(Message.room_id == Room.id, Message.kind != MessageKind.TOMBSTONE, ~Message.deleted)
    .order_by(Message.sequence_number.desc())
    .limit(1)
)
ROOM_ROWS = (
    select(
        *Room.__table__.columns,
        RoomMember.read_sequence_number,
        RoomMember.muted,
        MEMBER_IDS.label("member_ids"),
        UNREAD_COUNT.label("unread_count"),
        LAST_MESSAGE_ID.label("last_message_id"),
    )
    .join_from(Room, RoomMember)
    .where(RoomMember.user_id == VIEWER_ID, is_among(Room.id, "room_ids"))
)
USER_ROWS = select(*USER_SUMMARY_COLUMNS).where(is_among(User.id, "user_ids"))


def select_room_member_ids(room_id: IdExpression) -> Select[UUID]:
    return select(RoomMember.user_id).where(RoomMember.room_id == room_id)


def select_joined_room_ids(user_id: UUID) -> Select[UUID]:
    return select(RoomMember.room_id).where(RoomMember.user_id == user_id)


def select_room_peer_ids(user_id: UUID) -> Select[UUID]:
    """Select the users who share a room with `user_id`."""
    return select(AnyMember.user_id).where(AnyMember.room_id.in_(select_joined_room_ids(user_id)))


def find_direct_room_id(first_user_id: UUID, second_user_id: UUID) -> UUID | None:
    """Return the latest unnamed room whose only members are the two users."""
    member_count = select(func.count()).where(AnyMember.room_id == Room.id).scalar_subquery()
    return db.session.scalar(
        select(Room.id)
        .where(
            Room.id.in_(select_joined_room_ids(first_user_id)),
            Room.id.in_(select_joined_room_ids(second_user_id)),
            Room.name.is_(None),
            member_count == 2,
        )
        .order_by(Room.last_message_at.desc())
    )


def get_room_page(viewer: User, query: PageQuery) -> RoomPage:
    keys = select(Room.last_message_at, Room.id).where(
        Room.id.in_(select_joined_room_ids(viewer.id))
    )
    page = paginate_descending(keys, query)
    return RoomPage(items=list_room_responses(viewer, page.ids), next_cursor=page.next_cursor)


def get_room_response(viewer: User, room_id: UUID) -> RoomResponse:
    return list_room_responses(viewer, [room_id])[0]


def list_room_responses(viewer: User, room_ids: Sequence[UUID]) -> list[RoomResponse]:
    rows = db.session.execute(ROOM_ROWS, {"viewer_id": viewer.id, "room_ids": room_ids}).all()
    last_messages = get_summaries_by_id(
        viewer, [row.last_message_id for row in rows if row.last_message_id]
    )
    preview_ids = {
        row.id: [] if row.name else get_preview_member_ids(viewer, row.member_ids) for row in rows
    }
    users = get_users_by_id({user_id for user_ids in preview_ids.values() for user_id in user_ids})
    rooms = [
        RoomResponse.model_validate(
            {
                **row._asdict(),
                "last_message": last_messages.get(row.last_message_id),
                "preview_members": [users[user_id] for user_id in preview_ids[row.id]],
            }
        )
        for row in rows
    ]
    return sorted(rooms, key=lambda room: (room.last_message_at, room.id), reverse=True)


def get_preview_member_ids(viewer: User, member_ids: Sequence[UUID]) -> list[UUID]:
    return [user_id for user_id in member_ids if user_id != viewer.id][:PREVIEW_MEMBER_COUNT]


def get_users_by_id(user_ids: Collection[UUID]) -> dict[UUID, UserSummary]:
    users = fetch_responses(UserSummary, USER_ROWS, {"user_ids": list(user_ids)})
    return {user.id: user for user in users}


def list_room_members(room: Room) -> list[RoomMemberResponse]:
    statement = (
        select(*USER_SUMMARY_COLUMNS, HOME_STORE_NAME, IS_ACTIVE_USER.label("is_active"))
        .where(User.id.in_(select_room_member_ids(room.id)))
        .order_by(User.id != room.created_by, User.search_name, User.id)
    )
    return fetch_responses(RoomMemberResponse, statement)
