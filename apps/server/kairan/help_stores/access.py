from uuid import UUID

from sqlalchemy import select

from kairan.core.database import db
from kairan.core.errors import NotFoundError
from kairan.groups.access import is_own_or_administered_membership
from kairan.groups.models import Membership, MembershipKind
from kairan.users.models import User


def lock_readable_help_membership(user: User, membership_id: UUID) -> Membership:
    """Load a help membership for its helper or an approver, locked against other decisions."""
    membership = db.session.scalar(
        select(Membership)
        .where(
            Membership.id == membership_id,
            Membership.kind == MembershipKind.HELP,
            is_own_or_administered_membership(user),
        )
        .with_for_update()
    )
    if membership is None:
        raise NotFoundError("This help request is no longer available.")
    return membership
