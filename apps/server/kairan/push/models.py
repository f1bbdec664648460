from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.database import CreationTime, Model, PrimaryKey


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushDevice(Model):
    """The push token of a signed-in device. Revoking the session deletes it."""

    __tablename__ = "push_devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[PushPlatform]


class PendingPush(Model):
    """A transactional outbox row: written with its cause, deleted once the gateway accepts it."""

    __tablename__ = "pending_pushes"
    __table_args__ = (Index(None, "created_at"),)

    id: Mapped[PrimaryKey]
    user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    type: Mapped[str]
    ref_id: Mapped[UUID]
    message: Mapped[str]
    created_at: Mapped[CreationTime]
