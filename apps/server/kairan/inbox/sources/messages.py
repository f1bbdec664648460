from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from kairan.core.database import is_among
from kairan.inbox.schemas import EXCERPT_LENGTH, MessageNoticeSource, NoticeSource
from kairan.inbox.sources.rows import fetch_source_rows
from kairan.rooms.access import VIEWER_CAN_READ_MESSAGE
from kairan.rooms.models import Message, Room
from kairan.users.models import User

MESSAGE_ROWS = (
    select(Message.id, Message.room_id, Room.name, Message.text, Message.deleted)
    .join_from(Message, Room)
    .where(is_among(Message.id, "ref_ids"), VIEWER_CAN_READ_MESSAGE)
)


def resolve_messages(viewer: User, ref_ids: Sequence[UUID]) -> dict[UUID, NoticeSource]:
    return {
        row.id: MessageNoticeSource(
            room_id=row.room_id,
            room_name=row.name,
            excerpt=(row.text or "")[:EXCERPT_LENGTH],
            deleted=row.deleted,
        )
        for row in fetch_source_rows(MESSAGE_ROWS, viewer, ref_ids)
    }
