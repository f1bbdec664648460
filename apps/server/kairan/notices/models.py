from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.database import CreationTime, Model

# A random UUID that starts with the Unix time, so that a broadcast writes to few index pages.
TIME_ORDERED_UUID = text(
    "(to_hex(extract(epoch FROM now())::bigint) || substr(gen_random_uuid()::text, 9))::uuid"
)


class NoticeType(StrEnum):
    CONFIRM_REQUEST = "confirm_request"
    MENTION = "mention"
    COMMENT = "comment"
    REMINDER = "reminder"
    BROADCAST = "broadcast"
    HELP_REQUEST = "help_request"
    HELP_DECISION = "help_decision"
    REPORT_DELIVERED = "report_delivered"


class Notice(Model):
    """A pointer to a source record. It holds no text, so it cannot outlive access to the source."""

    __tablename__ = "notices"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "ref_id"),
        Index("ix_notices_unread", "user_id", postgresql_where=text("NOT read")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=TIME_ORDERED_UUID)
    # No foreign keys: no row of `users` is ever deleted, and checking them for each notice would
    # nearly double the time of a broadcast's insert.
    user_id: Mapped[UUID]
    actor_id: Mapped[UUID | None]
    type: Mapped[NoticeType]
    ref_id: Mapped[UUID]
    read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]
