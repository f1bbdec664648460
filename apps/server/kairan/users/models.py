from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, and_, exists, or_, text
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.clock import CURRENT_TIME
from kairan.core.database import CreationTime, Model, PrimaryKey
from kairan.core.encryption import EncryptedText
from kairan.core.name_search import create_search_column


class Role(StrEnum):
    EMPLOYEE = "employee"
    MANAGER = "manager"
    HQ_ADMIN = "hq_admin"


class UserStatus(StrEnum):
    WORKING = "working"
    PRIVATE = "private"


class DeletionState(StrEnum):
    OPEN = "open"
    DONE = "done"


class Organization(Model):
    __tablename__ = "organizations"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    created_at: Mapped[CreationTime]


class User(Model):
    """A person. The home store is the group of their `home` membership."""

    __tablename__ = "users"
    __table_args__ = (
        Index(None, "org_id", "role"),
        Index("ix_users_active", "org_id", postgresql_where=text("deactivated_at IS NULL")),
        # Covers the member search, which then reads names in order without visiting the table.
        Index(
            None,
            "org_id",
            "search_name",
            "id",
            postgresql_include=["deactivated_at", "email_hash", "role"],
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    display_name: Mapped[str]
    search_name: Mapped[str] = create_search_column("display_name")
    # Older mentions still spell these names, and an erasure has to find them.
    previous_names: Mapped[list[str]] = mapped_column(
        ARRAY(Text), server_default="{}", deferred=True
    )
    # Both are None after a deletion request, which frees the address for a new account.
    email: Mapped[str | None] = mapped_column(EncryptedText, deferred=True)
    email_hash: Mapped[bytes | None] = mapped_column(unique=True, deferred=True)
    role: Mapped[Role]
    # The status that the user last set. `IS_ON_PRIVATE_TIME` also applies `status_until`.
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.WORKING)
    status_until: Mapped[datetime | None]
    avatar_key: Mapped[str | None]
    created_at: Mapped[CreationTime]
    deactivated_at: Mapped[datetime | None]


class AuthSession(Model):
    """One signed-in device. Deleting the row revokes the device's tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    refresh_token_hash: Mapped[bytes]
    previous_refresh_token_hash: Mapped[bytes | None]
    socket_id: Mapped[str | None]
    expires_at: Mapped[datetime]


class DeletionRequest(Model):
    """Stays after the erasure, and marks the user as one who cannot be reactivated."""

    __tablename__ = "deletion_requests"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    requested_at: Mapped[CreationTime]
    state: Mapped[DeletionState] = mapped_column(default=DeletionState.OPEN)


IS_ACTIVE_USER = User.deactivated_at.is_(None)
IS_UNEXPIRED_SESSION = AuthSession.expires_at > CURRENT_TIME
HAS_DELETION_REQUEST = exists().where(DeletionRequest.user_id == User.id)

IS_ON_PRIVATE_TIME = and_(
    User.status == UserStatus.PRIVATE,
    or_(User.status_until.is_(None), User.status_until > CURRENT_TIME),
)
