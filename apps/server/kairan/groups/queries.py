from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import aliased

from kairan.core.database import IdExpression
from kairan.core.rows import fetch_responses
from kairan.groups.access import select_readable_group_ids
from kairan.groups.models import (
    IS_ACTIVE_MEMBERSHIP,
    IS_GROUP_MANAGER,
    Group,
    Membership,
    MembershipKind,
)
from kairan.groups.schemas import GroupMember, JoinedGroup
from kairan.users.models import User
from kairan.users.queries import USER_SUMMARY_COLUMNS, select_hq_admin_ids

HomeMembership = aliased(Membership)
HomeStore = aliased(Group)

# The name of the home store of the enclosing query's `User`.
HOME_STORE_NAME = (
    select(HomeStore.name)
    .join(HomeMembership, HomeMembership.group_id == HomeStore.id)
    .where(HomeMembership.user_id == User.id, HomeMembership.kind == MembershipKind.HOME)
    .label("home_store_name")
)

# The fields of `GroupResponse`.
GROUP_COLUMNS = (Group.id, Group.org_id, Group.type, Group.name, Group.archived)

# The fields of `GroupMember`, from a `Membership` joined to its `User`.
GROUP_MEMBER_COLUMNS = (
    *USER_SUMMARY_COLUMNS,
    Membership.kind.label("membership_kind"),
    Membership.joined_at,
    HOME_STORE_NAME,
    IS_GROUP_MANAGER.label("is_manager"),
)


def select_member_ids(group_id: IdExpression) -> Select[UUID]:
    """Select the users who are active members of `group_id`."""
    return (
        select(Membership.user_id)
        .where(Membership.group_id == group_id, IS_ACTIVE_MEMBERSHIP)
        .correlate_except(Membership)
    )


def select_manager_ids(group_id: IdExpression) -> Select[UUID]:
    return select_member_ids(group_id).join(User).where(IS_GROUP_MANAGER)


def select_group_hq_admin_ids(group_id: IdExpression) -> Select[UUID]:
    """Select the HQ admins of the organization of `group_id`."""
    return select_hq_admin_ids(select(Group.org_id).where(Group.id == group_id).scalar_subquery())


def select_member_count(group_id: IdExpression) -> Select[int]:
    return select_member_ids(group_id).with_only_columns(func.count(Membership.user_id))


def list_joined_groups(user: User) -> list[JoinedGroup]:
    statement = (
        select(
            *GROUP_COLUMNS,
            select_member_count(Group.id).label("member_count"),
            Membership.kind.label("membership_kind"),
            Membership.expires_at.label("membership_expires_at"),
            IS_GROUP_MANAGER.label("is_manager"),
        )
        .join_from(Membership, Group)
        .join(User, User.id == Membership.user_id)
        .where(User.id == user.id, Group.id.in_(select_readable_group_ids(user.id)))
        .order_by(Membership.kind != MembershipKind.HOME, Group.name)
    )
    return fetch_responses(JoinedGroup, statement)


def list_members(group: Group) -> list[GroupMember]:
    statement = (
        select(*GROUP_MEMBER_COLUMNS)
        .join_from(Membership, User, User.id == Membership.user_id)
        .where(Membership.group_id == group.id, IS_ACTIVE_MEMBERSHIP)
        .order_by(IS_GROUP_MANAGER.desc(), func.lower(User.display_name), User.id)
    )
    return fetch_responses(GroupMember, statement)
