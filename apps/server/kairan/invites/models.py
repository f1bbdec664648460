from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, and_
from sqlalchemy.orm import Mapped, mapped_column

from kairan.core.clock import CURRENT_TIME, get_current_time
from kairan.core.database import CreationTime, Model, PrimaryKey
from kairan.core.text import generate_code
from kairan.users.models import Role

DEFAULT_INVITE_LIFETIME = timedelta(days=7)


class Invite(Model):
    __tablename__ = "invites"

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True, default=generate_code)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), index=True)
    role: Mapped[Role]
    uses_left: Mapped[int] = mapped_column(default=1)
    # None for the invite that `create-organization` prints.
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(
        default=lambda: get_current_time() + DEFAULT_INVITE_LIFETIME
    )


# Revocation sets `expires_at` to the current time.
IS_USABLE_INVITE = and_(Invite.uses_left > 0, Invite.expires_at > CURRENT_TIME)
