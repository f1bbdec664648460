from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, or_, select

from kairan.core.database import IdExpression, db
from kairan.core.errors import ApiError, ForbiddenError, NotFoundError
from kairan.groups.models import IS_ACTIVE_MEMBERSHIP, IS_GROUP_MANAGER, Group, Membership
from kairan.users.access import VIEWER_ID
from kairan.users.models import Role, User

GROUP_NOT_FOUND_MESSAGE = "This group is no longer available to you."
MANAGERS_ONLY_MESSAGE = "Only this group's managers can do this."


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
MANAGED_GROUP_ID = select_managed_group_ids(VIEWER_ID).where(
    Membership.group_id == bindparam("group_id")
)


def get_readable_group(user: User, group_id: UUID) -> Group:
    group = db.session.scalar(READABLE_GROUP, {"viewer_id": user.id, "group_id": group_id})
    if group is None:
        raise NotFoundError(GROUP_NOT_FOUND_MESSAGE)
    return group


def is_group_manager(user: User, group_id: UUID) -> bool:
    parameters = {"viewer_id": user.id, "group_id": group_id}
    return db.session.scalar(MANAGED_GROUP_ID, parameters) is not None


def select_visible_group_ids(user: User) -> Select[UUID]:
    """Select the groups whose name and members `user` may see. This grants no access to posts."""
    if user.role is Role.HQ_ADMIN:
        return select_administered_group_ids(user)
    return select_readable_group_ids(user.id)


def select_administered_group_ids(user: User) -> Select[UUID]:
    """Select the groups that `user` manages. For an HQ admin that is all, archived ones too."""
    if user.role is Role.HQ_ADMIN:
        return select(Group.id).where(Group.org_id == user.org_id).correlate(None)
    return select_managed_group_ids(user.id)


def is_own_or_administered_membership(user: User) -> ColumnElement[bool]:
    return or_(
        Membership.user_id == user.id, Membership.group_id.in_(select_administered_group_ids(user))
    )


def get_visible_group(user: User, group_id: UUID) -> Group:
    group = db.session.scalar(
        select(Group).where(Group.id == group_id, Group.id.in_(select_visible_group_ids(user)))
    )
    if group is None:
        raise NotFoundError(GROUP_NOT_FOUND_MESSAGE)
    return group


def get_administered_group(user: User, group_id: UUID) -> Group:
    group = get_visible_group(user, group_id)
    require_administrator(user, group_id)
    return group


def is_administrator(user: User, group_id: UUID) -> bool:
    administered_group = select_administered_group_ids(user).where(Group.id == group_id)
    return db.session.scalar(administered_group) is not None


def require_administrator(user: User, group_id: UUID) -> None:
    if not is_administrator(user, group_id):
        raise ForbiddenError(MANAGERS_ONLY_MESSAGE)


def require_unarchived(group: Group) -> None:
    if group.archived:
        message = f"{group.name} is archived. Restore it first."
        raise ApiError(HTTPStatus.CONFLICT, "group_archived", message)
