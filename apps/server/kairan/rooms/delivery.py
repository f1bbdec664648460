"""The socket event and the push that announce a new entry of a room's log."""

import logging
from typing import NamedTuple

from sqlalchemy import bindparam, func, literal, select

from kairan.core.database import is_among
from kairan.core.rows import execute_statement
from kairan.events.service import SESSION_ID_TEXT, emit_to_sessions
from kairan.push.service import build_push_insert
from kairan.rooms.access import ROOM_ID
from kairan.rooms.models import MessageKind, RoomMember
from kairan.rooms.schemas import MAX_SEQUENCE_NUMBER, MessageResponse, NewMessageEvent
from kairan.users.models import IS_UNEXPIRED_SESSION, AuthSession

PUSH_TYPE = "message"
PUSH_MESSAGE = "You have a new message."

logger = logging.getLogger(__name__)


class Audience(NamedTuple):
    """The sessions of a room's members. A list is None if it is empty."""

    session_ids: list[str] | None
    # Of the members who joined after the quoted message, and may not read it.
    redacted_session_ids: list[str] | None
    includes_sender: bool


CAN_READ_QUOTE = RoomMember.joined_sequence_number < bindparam("quoted_sequence_number")
AUDIENCE = (
    select(
        func.array_agg(SESSION_ID_TEXT).filter(IS_UNEXPIRED_SESSION, CAN_READ_QUOTE),
        func.array_agg(SESSION_ID_TEXT).filter(IS_UNEXPIRED_SESSION, ~CAN_READ_QUOTE),
        func.count().filter(RoomMember.user_id == bindparam("sender_id")) > 0,
    )
    .outerjoin_from(RoomMember, AuthSession, AuthSession.user_id == RoomMember.user_id)
    .where(RoomMember.room_id == ROOM_ID)
)

# A mentioned member receives the push of the mention instead.
MESSAGE_PUSH = (
    select(
        func.array_agg(RoomMember.user_id),
        literal(PUSH_TYPE),
        RoomMember.room_id,
        literal(PUSH_MESSAGE),
    )
    .where(RoomMember.room_id == ROOM_ID, RoomMember.user_id != bindparam("sender_id"))
    .where(~RoomMember.muted, ~is_among(RoomMember.user_id, "mentioned_ids"))
    .group_by(RoomMember.room_id)
)
# One statement, because the room stays locked until the commit.
AUDIENCE_WITH_PUSH_INSERT = AUDIENCE.add_cte(build_push_insert(MESSAGE_PUSH).cte())


def prepare_delivery(message: MessageResponse) -> Audience:
    """Select the audience of `message`, and store its push if a user wrote it.

    Call this under the room's lock, so that the members are those at the time of `message`.
    """
    statement = AUDIENCE_WITH_PUSH_INSERT if message.kind is MessageKind.USER else AUDIENCE
    quote = message.reply_to
    parameters = {
        "target_room_id": message.room_id,
        "sender_id": message.sender_id,
        "mentioned_ids": [mention.id for mention in message.mentions],
        "quoted_sequence_number": quote.sequence_number if quote else MAX_SEQUENCE_NUMBER,
    }
    return Audience(*execute_statement(statement, parameters).one())


def publish_message(message: MessageResponse, audience: Audience) -> None:
    """Emit `message:new`. Call this after the commit."""
    event = NewMessageEvent.model_validate(vars(message))
    try:
        emit_to_sessions(event, audience.session_ids)
        emit_to_sessions(event.model_copy(update={"reply_to": None}), audience.redacted_session_ids)
    except Exception:
        # The message is committed, and clients recover a lost event by `since`.
        logger.exception("Publishing %s failed", event.event_name)
