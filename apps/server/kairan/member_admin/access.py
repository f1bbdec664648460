from uuid import UUID

from kairan.core.database import db
from kairan.core.errors import NotFoundError
from kairan.groups.access import require_administrator, select_visible_group_ids
from kairan.groups.models import Membership
from kairan.people.queries import select_home_store_id
from kairan.users.access import require_hq_admin
from kairan.users.models import HAS_DELETION_REQUEST, Organization, Role, User


def get_administered_member(user: User, member_id: UUID) -> User:
    """Load a user whose home store `user` administers."""
    home_store_id = db.session.scalar(
        select_home_store_id(member_id)
        .join(User)
        .where(Membership.group_id.in_(select_visible_group_ids(user)), ~HAS_DELETION_REQUEST)
    )
    if home_store_id is None:
        raise NotFoundError("This member is no longer available to you.")
    require_administrator(user, home_store_id)
    return db.session.get_one(User, member_id)


def lock_administered_member(user: User, member_id: UUID) -> User:
    lock_organization(user.org_id)
    # The previous holder of the lock may have changed the caller's own role.
    db.session.refresh(user)
    member = get_administered_member(user, member_id)
    # A concurrent help request or invite of `member` takes the same lock in `lock_current_user`.
    db.session.refresh(member, with_for_update={"key_share": True})
    return member


def require_authority_over(user: User, member: User) -> None:
    if member.role is not Role.EMPLOYEE:
        require_hq_admin(user)


def lock_organization(org_id: UUID) -> None:
    """Serialize account changes, so that two HQ admins cannot both step down as "not the last"."""
    db.session.get_one(Organization, org_id, with_for_update={"key_share": True})
