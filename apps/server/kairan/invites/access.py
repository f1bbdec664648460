from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from kairan.core.database import db
from kairan.core.errors import NotFoundError
from kairan.groups.access import select_administered_group_ids
from kairan.invites.models import Invite
from kairan.users.models import Role, User


def is_administered_by(user: User) -> ColumnElement[bool]:
    """Match the invites that `user` could create, since whoever sees a code can pass it on."""
    is_in_administered_group = Invite.group_id.in_(select_administered_group_ids(user))
    if user.role is Role.HQ_ADMIN:
        return is_in_administered_group
    return and_(is_in_administered_group, Invite.role == Role.EMPLOYEE)


def get_administered_invite(user: User, invite_id: UUID) -> Invite:
    invite = db.session.scalar(
        select(Invite).where(Invite.id == invite_id, is_administered_by(user))
    )
    if invite is None:
        raise NotFoundError("This invite is no longer available to you.")
    return invite
