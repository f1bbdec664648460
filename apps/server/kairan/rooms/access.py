from collections.abc import Collection
from uuid import UUID

from sqlalchemy import BindParameter, Uuid, and_, bindparam, exists, func, select

from kairan.attachments.models import Attachment
from kairan.core.database import db
from kairan.core.errors import ForbiddenError, InvalidFieldError, NotFoundError
from kairan.people.queries import select_colleague_ids
from kairan.rooms.models import Message, MessageKind, Room, RoomMember
from kairan.users.access import VIEWER_ID
from kairan.users.models import IS_ACTIVE_USER, Role, User

ROOM_NOT_FOUND_MESSAGE = "This room is no longer available to you."

# SQLAlchemy reserves a column's name in the statements that write to its table.
ROOM_ID: BindParameter[UUID] = bindparam("target_room_id", type_=Uuid())

# The one visibility rule, as the condition that joins `RoomMember` to `Message`.
VIEWER_CAN_READ_MESSAGE = and_(
    RoomMember.room_id == Message.room_id,
    RoomMember.user_id == VIEWER_ID,
    Message.sequence_number > RoomMember.joined_sequence_number,
)
IS_ON_READABLE_MESSAGE = exists().where(
    Message.attachment_id == Attachment.id, VIEWER_CAN_READ_MESSAGE
)

READABLE_ROOM = (
    select(Room).join(RoomMember).where(Room.id == ROOM_ID, RoomMember.user_id == VIEWER_ID)
)


def get_readable_room(user: User, room_id: UUID) -> Room:
    room = db.session.scalar(READABLE_ROOM, {"viewer_id": user.id, "target_room_id": room_id})
    if room is None:
        raise NotFoundError(ROOM_NOT_FOUND_MESSAGE)
    return room


def lock_room(room_id: UUID) -> Room:
    """Take the lock that serializes the changes to a room's log and members."""
    return db.session.get_one(
        Room, room_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_readable_room(user: User, room_id: UUID) -> Room:
    get_readable_room(user, room_id)
    lock_room(room_id)
    # `user` may have been removed during the wait for the lock.
    return get_readable_room(user, room_id)


def get_readable_message(user: User, message_id: UUID) -> Message:
    statement = select(Message).where(
        Message.id == message_id, Message.kind == MessageKind.USER, VIEWER_CAN_READ_MESSAGE
    )
    message = db.session.scalar(statement, {"viewer_id": user.id})
    if message is None:
        raise NotFoundError("This message is no longer available to you.")
    return message


def require_creator(user: User, room: Room) -> None:
    if room.created_by != user.id:
        raise ForbiddenError("Only the room's creator can do this.")


def require_addable_users(user: User, user_ids: Collection[UUID]) -> None:
    """Refuse unless each of the distinct `user_ids` is someone whom `user` may pick."""
    addable_count = select(func.count()).where(
        User.id.in_(user_ids), User.org_id == user.org_id, IS_ACTIVE_USER
    )
    if user.role is not Role.HQ_ADMIN:
        addable_count = addable_count.where(User.id.in_(select_colleague_ids(user.id)))
    if db.session.scalar(addable_count) != len(user_ids):
        raise InvalidFieldError("memberIds", "You can only talk with people from your groups.")
