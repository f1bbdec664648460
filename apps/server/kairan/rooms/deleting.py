"""Deletion of messages, by their sender or by the erasure of an account."""

from uuid import UUID

from sqlalchemy import ColumnElement, insert, select, union, update

from kairan.attachments.service import delete_detached_attachments
from kairan.core.database import db
from kairan.core.errors import ForbiddenError
from kairan.rooms.access import lock_room
from kairan.rooms.log import NewEntry, commit_with_entry
from kairan.rooms.models import Message, MessageKind, Room
from kairan.rooms.queries import select_joined_room_ids
from kairan.rooms.service import delete_member, publish_room_update
from kairan.users.models import User


def delete_message(user: User, message: Message) -> None:
    """Idempotent."""
    if message.sender_id != user.id:
        raise ForbiddenError("Only its sender can delete a message.")
    attachment_ids = [message.attachment_id] if message.attachment_id else []

    lock_room(message.room_id)
    if not clear_messages(Message.id == message.id):
        return
    commit_with_entry(
        NewEntry(message.room_id, user.id, MessageKind.TOMBSTONE, deleted_message_id=message.id)
    )
    delete_detached_attachments(attachment_ids)


def erase_user_from_rooms(user_id: UUID) -> None:
    """Tombstone every message of `user_id` and end their room memberships. Idempotent.

    Each room is one transaction. The files become unattached, and the caller deletes them.
    """
    written_room_ids = select(Message.room_id).where(
        Message.sender_id == user_id, Message.kind == MessageKind.USER, ~Message.deleted
    )
    room_ids = db.session.scalars(union(written_room_ids, select_joined_room_ids(user_id))).all()
    for room_id in room_ids:
        room = lock_room(room_id)
        message_ids = clear_messages(Message.room_id == room_id, Message.sender_id == user_id)
        add_tombstones(room, user_id, message_ids)
        delete_member(room, user_id)
        db.session.commit()
        publish_room_update(room_id)


def clear_messages(*conditions: ColumnElement[bool]) -> list[UUID]:
    """Remove the content of the matching messages that still have it, and return their ids."""
    statement = (
        update(Message)
        .where(*conditions, Message.kind == MessageKind.USER, ~Message.deleted)
        .values(
            deleted=True, text=None, attachment_id=None, mentioned_user_ids=[], reply_to_id=None
        )
        .returning(Message.id)
    )
    return list(db.session.scalars(statement))


def add_tombstones(room: Room, sender_id: UUID, message_ids: list[UUID]) -> None:
    """Append a tombstone for each of `message_ids` to the locked `room`, without events."""
    tombstones = [
        {
            "room_id": room.id,
            "sequence_number": sequence_number,
            "kind": MessageKind.TOMBSTONE,
            "sender_id": sender_id,
            "deleted_message_id": message_id,
        }
        for sequence_number, message_id in enumerate(message_ids, room.last_sequence_number + 1)
    ]
    if tombstones:
        db.session.execute(insert(Message), tombstones)
        room.last_sequence_number += len(tombstones)
