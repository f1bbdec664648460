"""Appending to a room's log, and publishing the new entry."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, case, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from kairan.core.clock import CURRENT_TIME
from kairan.core.database import db
from kairan.events.service import emit_to_sessions
from kairan.rooms.access import ROOM_ID
from kairan.rooms.message_queries import fetch_messages, select_message_rows
from kairan.rooms.models import Message, MessageKind, Room, RoomMember
from kairan.rooms.schemas import MessageResponse, NewMessageEvent
from kairan.users.models import AuthSession

logger = logging.getLogger(__name__)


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


class Recipient(NamedTuple):
    """One device of a member. `session_id` is None for a member who is signed in nowhere."""

    user_id: UUID
    muted: bool
    joined_sequence_number: int
    session_id: UUID | None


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

RECIPIENT_ROWS = (
    select(RoomMember.user_id, RoomMember.muted, RoomMember.joined_sequence_number, AuthSession.id)
    .outerjoin(
        AuthSession,
        and_(AuthSession.user_id == RoomMember.user_id, AuthSession.expires_at > CURRENT_TIME),
    )
    .where(RoomMember.room_id == ROOM_ID)
)


def add_entry(entry: NewEntry) -> list[MessageResponse]:
    """Lock the room and append `entry`, in the caller's transaction. Return the inserted row.

    The list is empty if the room does not exist or the sender has used `entry.client_id` in it.
    The caller must then roll back, which releases the unused sequence number.
    """
    parameters = {f"new_{name}": value for name, value in vars(entry).items()}
    return fetch_messages(INSERT_ENTRY, parameters)


def list_recipients(room_id: UUID) -> list[Recipient]:
    """Call this under the room's lock, so that the members are those at the time of the entry."""
    rows = db.session.execute(RECIPIENT_ROWS, {"target_room_id": room_id}).all()
    return [Recipient(*row) for row in rows]


def commit_with_entry(entry: NewEntry) -> None:
    """Append a system line or a tombstone, commit the caller's transaction, and publish it."""
    (message,) = add_entry(entry)
    recipients = list_recipients(entry.room_id)
    db.session.commit()
    publish_message(message, recipients)


def publish_message(message: MessageResponse, recipients: Sequence[Recipient]) -> None:
    """Emit `message:new` after the commit. A member who joined after the quote does not get it."""
    quote = message.reply_to
    full_session_ids: list[UUID] = []
    redacted_session_ids: list[UUID] = []
    for recipient in recipients:
        if recipient.session_id:
            is_redacted = quote and quote.sequence_number <= recipient.joined_sequence_number
            (redacted_session_ids if is_redacted else full_session_ids).append(recipient.session_id)

    event = NewMessageEvent.model_validate(vars(message))
    try:
        emit_to_sessions(event, full_session_ids)
        emit_to_sessions(event.model_copy(update={"reply_to": None}), redacted_session_ids)
    except Exception:
        # The message is committed, and clients recover a lost event by `since`.
        logger.exception("Publishing %s failed", event.event_name)
