from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.database import CreationTime, Model, PrimaryKey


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
        Index(None, "user_id", "created_at", "id"),
        Index(None, "ref_id", "user_id"),
        Index("ix_notices_unread", "user_id", postgresql_where=text("NOT read")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NoticeType]
    ref_id: Mapped[UUID]
    read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]
