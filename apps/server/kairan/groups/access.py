from uuid import UUID

from sqlalchemy import Select, bindparam, select

from kairan.core.database import IdExpression, db
from kairan.core.errors import ForbiddenError, NotFoundError
from kairan.groups.models import IS_ACTIVE_MEMBERSHIP, IS_GROUP_MANAGER, Group, Membership
from kairan.users.access import VIEWER_ID
from kairan.users.models import Role, User

GROUP_NOT_FOUND_MESSAGE = "This group is no longer available to you."


def select_readable_group_ids(user_id: IdExpression) -> Select[UUID]:
    """Select the groups that are not archived and in which `user_id` is an active member."""
    return (
        select(Membership.group_id)
        .join(Group)
        .where(Membership.user_id == user_id, IS_ACTIVE_MEMBERSHIP, ~Group.archived)
        .correlate_except(Membership, Group, User)
    )


def select_managed_group_ids(user_id: IdExpression) -> Select[UUID]:
    """Select the readable groups in which `user_id` is a group manager."""
    return (
        select_readable_group_ids(user_id)
        .join(User, User.id == Membership.user_id)
        .where(IS_GROUP_MANAGER)
    )


READABLE_GROUP = select(Group).where(
    Group.id == bindparam("group_id"), Group.id.in_(select_readable_group_ids(VIEWER_ID))
)


def get_readable_group(user: User, group_id: UUID) -> Group:
    group = db.session.scalar(READABLE_GROUP, {"viewer_id": user.id, "group_id": group_id})
    if group is None:
        raise NotFoundError(GROUP_NOT_FOUND_MESSAGE)
    return group


def is_group_manager(user: User, group_id: UUID) -> bool:
    managed_group = select_managed_group_ids(user.id).where(Membership.group_id == group_id)
    return db.session.scalar(managed_group) is not None


def require_group_manager(user: User, group_id: UUID) -> None:
    if not is_group_manager(user, group_id):
        raise ForbiddenError("Only this group's managers can do this.")


def get_administered_group(user: User, group_id: UUID) -> Group:
    """Load a group that `user` manages. HQ admins administer every group of their organization."""
    if user.role is not Role.HQ_ADMIN:
        readable_group = get_readable_group(user, group_id)
        require_group_manager(user, group_id)
        return readable_group

    group = db.session.get(Group, group_id)
    if group is None or group.org_id != user.org_id:
        raise NotFoundError(GROUP_NOT_FOUND_MESSAGE)
    return group
