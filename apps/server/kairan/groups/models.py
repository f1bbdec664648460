from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, and_, false, or_, text
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.clock import CURRENT_TIME
from kairan.core.database import CreationTime, Model, PrimaryKey
from kairan.core.name_search import create_search_column
from kairan.core.text import generate_code
from kairan.users.models import Role, User


class GroupType(StrEnum):
    STORE = "store"
    FREE = "free"
    HQ = "hq"


class MembershipKind(StrEnum):
    HOME = "home"
    HELP = "help"
    FREE = "free"


class MembershipState(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    ENDED = "ended"


class Group(Model):
    __tablename__ = "groups"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    type: Mapped[GroupType]
    name: Mapped[str]
    search_name: Mapped[str] = create_search_column("name")
    # Only a store's code is shown and accepted.
    help_code: Mapped[str] = mapped_column(unique=True, default=generate_code)
    archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class Membership(Model):
    """A user's one row for a group. Every user has exactly one row of kind `home`."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("group_id", "user_id"),
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[MembershipKind]
    state: Mapped[MembershipState] = mapped_column(default=MembershipState.ACTIVE)
    # True for the creator of a free group, or for the member who took over from them.
    is_owner: Mapped[bool] = mapped_column(server_default=false())
    joined_at: Mapped[CreationTime]
    expires_at: Mapped[datetime | None]
    # The creation time of the newest post that the member has seen in the feed.
    read_until: Mapped[datetime | None]


# Expiry is part of the condition, so access ends on time without a background job.
IS_ACTIVE_MEMBERSHIP = and_(
    Membership.state == MembershipState.ACTIVE,
    or_(Membership.expires_at.is_(None), Membership.expires_at > CURRENT_TIME),
)

# Applies to a `Membership` joined to its `User`. In a help store a manager acts as an employee.
IS_GROUP_MANAGER = or_(
    User.role == Role.HQ_ADMIN,
    and_(User.role == Role.MANAGER, Membership.kind != MembershipKind.HELP),
)
