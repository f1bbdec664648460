from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Executable, FromClause, Integer, Select, bindparam, select

from kairan.attachments.models import Attachment
from kairan.attachments.queries import ATTACHMENT_COLUMNS
from kairan.attachments.schemas import AttachmentResponse
from kairan.core.database import db, is_among
from kairan.core.pagination import PageQuery, decode_cursor, encode_cursor
from kairan.core.rows import fetch_dictionaries
from kairan.mentions.queries import build_mentions_column
from kairan.rooms.access import ROOM_ID, VIEWER_CAN_READ_MESSAGE
from kairan.rooms.models import Message, MessageKind, Room, RoomMember
from kairan.rooms.schemas import (
    MAX_SEQUENCE_NUMBER,
    MessagePage,
    MessageResponse,
    MessageSummary,
    SequenceNumber,
)
from kairan.users.access import VIEWER_ID
from kairan.users.models import User
from kairan.users.queries import USER_SUMMARY

SUMMARY_TEXT_LENGTH = 200
SEQUENCE_KEY = TypeAdapter(tuple[SequenceNumber])


# `Any`, because the row has a column for each field of `MessageResponse`.
def select_message_rows(messages: FromClause) -> Select[*tuple[Any, ...]]:
    """Select the responses of `messages`, which has the columns of the `Message` table."""
    return select(
        *(column for column in messages.c if column.name in MessageResponse.model_fields),
        USER_SUMMARY.label("sender"),
        build_mentions_column(messages.c.mentioned_user_ids),
    ).join_from(messages, User, User.id == messages.c.sender_id)


MESSAGE_ROWS = select_message_rows(Message.__table__)
SUMMARY_ROWS = MESSAGE_ROWS.join(RoomMember, VIEWER_CAN_READ_MESSAGE).where(
    is_among(Message.id, "message_ids"), ~Message.deleted
)
ATTACHMENT_ROWS = select(*ATTACHMENT_COLUMNS).where(is_among(Attachment.id, "attachment_ids"))

# `VIEWER_CAN_READ_MESSAGE` for one room. Unlike a join, a subquery bounds the index scan.
JOINED_SEQUENCE_NUMBER = (
    select(RoomMember.joined_sequence_number)
    .where(RoomMember.room_id == ROOM_ID, RoomMember.user_id == VIEWER_ID)
    .scalar_subquery()
)
PAGE_ROWS = MESSAGE_ROWS.where(
    Message.room_id == ROOM_ID, Message.sequence_number > JOINED_SEQUENCE_NUMBER
).limit(bindparam("row_count", type_=Integer))
LOG_ROWS = PAGE_ROWS.where(Message.sequence_number > bindparam("boundary")).order_by(
    Message.sequence_number
)
HISTORY_ROWS = PAGE_ROWS.where(
    Message.sequence_number < bindparam("boundary"), Message.kind != MessageKind.TOMBSTONE
).order_by(Message.sequence_number.desc())
FILE_ROWS = HISTORY_ROWS.where(Message.attachment_id.is_not(None))


def get_history_page(viewer: User, room: Room, query: PageQuery) -> MessagePage:
    return fetch_page(HISTORY_ROWS, viewer, room, query, MAX_SEQUENCE_NUMBER)


def get_file_page(viewer: User, room: Room, query: PageQuery) -> MessagePage:
    return fetch_page(FILE_ROWS, viewer, room, query, MAX_SEQUENCE_NUMBER)


def get_log_page(viewer: User, room: Room, query: PageQuery, since: int) -> MessagePage:
    page = fetch_page(LOG_ROWS, viewer, room, query, since)
    if page.items:
        page.last_sequence_number = page.items[-1].sequence_number
    return page


def fetch_page(
    statement: Executable, viewer: User, room: Room, query: PageQuery, boundary: int
) -> MessagePage:
    """Fetch the rows beyond the cursor of `query`, or beyond `boundary` if it has none."""
    if query.cursor:
        (boundary,) = decode_cursor(query.cursor, SEQUENCE_KEY)
    parameters = {
        "viewer_id": viewer.id,
        "target_room_id": room.id,
        "boundary": boundary,
        "row_count": query.limit + 1,
    }
    messages = fetch_messages(statement, parameters)
    items = messages[: query.limit]
    load_quotes(viewer, items)
    has_next_page = len(messages) > query.limit
    return MessagePage(
        items=items,
        next_cursor=encode_cursor([items[-1].sequence_number]) if has_next_page else None,
        # `room` was read before the rows, so the rows reflect every entry up to this number.
        last_sequence_number=room.last_sequence_number,
    )


def fetch_messages(
    statement: Executable, parameters: Mapping[str, object]
) -> list[MessageResponse]:
    """Execute a statement that is built on `select_message_rows`. `reply_to` stays empty."""
    rows = fetch_dictionaries(statement, parameters)
    messages = [MessageResponse.model_validate(row) for row in rows]
    load_attachments(messages)
    return messages


def load_attachments(messages: Sequence[MessageResponse]) -> None:
    attachment_ids = [message.attachment_id for message in messages if message.attachment_id]
    if not attachment_ids:
        return
    rows = db.session.execute(ATTACHMENT_ROWS, {"attachment_ids": attachment_ids})
    attachments = {row.id: AttachmentResponse.model_validate(row._asdict()) for row in rows}
    for message in messages:
        message.attachment = attachments.get(message.attachment_id)


def load_quotes(viewer: User, messages: Sequence[MessageResponse]) -> None:
    quoted_ids = {message.reply_to_id for message in messages if message.reply_to_id}
    quotes = get_summaries_by_id(viewer, quoted_ids)
    for message in messages:
        if message.reply_to_id:
            message.reply_to = quotes.get(message.reply_to_id)


def get_summaries_by_id(viewer: User, message_ids: Collection[UUID]) -> dict[UUID, MessageSummary]:
    """Load those of `message_ids` that are visible to `viewer` and not deleted, with short text."""
    if not message_ids:
        return {}
    parameters = {"viewer_id": viewer.id, "message_ids": list(message_ids)}
    messages = fetch_messages(SUMMARY_ROWS, parameters)
    for message in messages:
        message.text = message.text and message.text[:SUMMARY_TEXT_LENGTH]
    return {message.id: message for message in messages}
