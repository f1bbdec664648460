from uuid import UUID

from sqlalchemy import or_, select

from kairan.core.database import db
from kairan.core.errors import NotFoundError
from kairan.groups.access import select_administered_group_ids
from kairan.groups.models import Membership, MembershipKind
from kairan.users.models import User


def lock_readable_help_membership(user: User, membership_id: UUID) -> Membership:
    """Load a help membership for its helper or an approver, locked against other decisions."""
    membership = db.session.scalar(
        select(Membership)
        .where(
            Membership.id == membership_id,
            Membership.kind == MembershipKind.HELP,
            or_(
                Membership.user_id == user.id,
                Membership.group_id.in_(select_administered_group_ids(user)),
            ),
        )
        .with_for_update()
    )
    if membership is None:
        raise NotFoundError("This help request is no longer available.")
    return membership
