"""Read markers and read counts."""

from sqlalchemy import func, select, update

from kairan.core.database import db
from kairan.core.errors import ForbiddenError
from kairan.events.service import publish_event
from kairan.notices.models import Notice
from kairan.notices.schemas import NoticesReadEvent
from kairan.rooms.models import Message, Room, RoomMember
from kairan.rooms.queries import select_room_member_ids
from kairan.rooms.schemas import MessageReadEvent, RoomReadEvent
from kairan.users.models import User


def mark_room_read(user: User, room: Room, sequence_number: int) -> None:
    """Move the read marker of `user` forward, and mark the mentions that it passes as read."""
    sequence_number = min(sequence_number, room.last_sequence_number)
    member = db.session.get(RoomMember, (room.id, user.id), with_for_update=True)
    if member is None or sequence_number <= member.read_sequence_number:
        return

    read_messages = select(Message.id).where(
        Message.room_id == room.id,
        Message.sequence_number.between(member.read_sequence_number + 1, sequence_number),
        Message.sender_id != user.id,
    )
    member.read_sequence_number = sequence_number
    notice_ids = db.session.scalars(
        update(Notice)
        .where(Notice.user_id == user.id, ~Notice.read, Notice.ref_id.in_(read_messages))
        .values(read=True)
        .returning(Notice.id)
    ).all()
    db.session.commit()

    sender_ids = select_room_member_ids(room.id).where(
        RoomMember.user_id.in_(read_messages.with_only_columns(Message.sender_id))
    )
    publish_event(MessageReadEvent(room_id=room.id), sender_ids)
    publish_event(RoomReadEvent(room_id=room.id, sequence_number=sequence_number), [user.id])
    if notice_ids:
        publish_event(NoticesReadEvent(), [user.id])


def count_readers(user: User, message: Message) -> int:
    """Count the other members who have read `message`."""
    if message.sender_id != user.id:
        raise ForbiddenError("Only its sender can see how many have read a message.")
    return db.session.scalars(
        select(func.count()).where(
            RoomMember.room_id == message.room_id,
            RoomMember.user_id != user.id,
            RoomMember.joined_sequence_number < message.sequence_number,
            RoomMember.read_sequence_number >= message.sequence_number,
        )
    ).one()
