"""Appending to a room's log."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, case, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from kairan.core.clock import CURRENT_TIME
from kairan.core.database import db
from kairan.rooms.delivery import prepare_delivery, publish_message
from kairan.rooms.message_queries import fetch_messages, select_message_rows
from kairan.rooms.models import Message, MessageKind, Room
from kairan.rooms.schemas import MessageResponse


@dataclass(frozen=True)
class NewEntry:
    """The columns of a `Message` that the caller chooses."""

    room_id: UUID
    sender_id: UUID
    kind: MessageKind
    client_id: str | None = None
    text: str | None = None
    attachment_id: UUID | None = None
    mentioned_user_ids: Sequence[UUID] = ()
    reply_to_id: UUID | None = None
    deleted_message_id: UUID | None = None


ENTRY_VALUES = {
    name: bindparam(f"new_{name}", type_=Message.__table__.c[name].type)
    for name in NewEntry.__annotations__
}

# The update's row lock makes commit order match `sequence_number` order, which `since` relies on.
NEXT_NUMBER = (
    update(Room)
    .where(Room.id == ENTRY_VALUES["room_id"])
    .values(
        last_sequence_number=Room.last_sequence_number + 1,
        last_message_at=case(
            (ENTRY_VALUES["kind"] == literal(MessageKind.TOMBSTONE.value), Room.last_message_at),
            else_=CURRENT_TIME,
        ),
    )
    .returning(Room.last_sequence_number)
    .cte("next_number")
)
INSERT_ENTRY = select_message_rows(
    insert(Message)
    .from_select(
        [*ENTRY_VALUES, "sequence_number", "sent_at"],
        select(*ENTRY_VALUES.values(), NEXT_NUMBER.c.last_sequence_number, CURRENT_TIME),
        include_defaults=False,
    )
    .on_conflict_do_nothing(index_elements=["sender_id", "room_id", "client_id"])
    .returning(*Message.__table__.columns)
    .cte("new_entry")
)


def add_entry(entry: NewEntry) -> list[MessageResponse]:
    """Lock the room and append `entry`, in the caller's transaction. Return the inserted row.

    The list is empty if the room does not exist or the sender has used `entry.client_id` in it.
    The caller must then roll back, which releases the unused sequence number.
    """
    parameters = {f"new_{name}": value for name, value in vars(entry).items()}
    return fetch_messages(INSERT_ENTRY, parameters)


def commit_with_entry(entry: NewEntry) -> None:
    """Append a system line or a tombstone, commit the caller's transaction, and publish it."""
    (message,) = add_entry(entry)
    audience = prepare_delivery(message)
    db.session.commit()
    publish_message(message, audience)
