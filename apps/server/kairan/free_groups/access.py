from uuid import UUID

from kairan.core.database import db
from kairan.core.errors import ForbiddenError
from kairan.groups.access import get_visible_group, require_unarchived
from kairan.groups.models import Group, GroupType, Membership
from kairan.groups.queries import select_member_ids
from kairan.users.models import Role, User


def get_writable_free_group(user: User, group_id: UUID) -> Group:
    group = get_visible_group(user, group_id)
    if group.type is not GroupType.FREE:
        raise ForbiddenError("People join and leave a store by invite, transfer or help request.")
    require_unarchived(group)
    return group


def find_owner_id(group_id: UUID) -> UUID | None:
    return db.session.scalar(select_member_ids(group_id).where(Membership.is_owner))


def has_owner_rights(user: User, group: Group) -> bool:
    return user.role is Role.HQ_ADMIN or user.id == find_owner_id(group.id)
