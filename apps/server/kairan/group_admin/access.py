from kairan.free_groups.access import has_owner_rights
from kairan.group_admin.schemas import GroupPermissions
from kairan.groups.access import is_administrator
from kairan.groups.models import Group, GroupType
from kairan.users.models import User


def get_permissions(user: User, group: Group) -> GroupPermissions:
    can_administer = is_administrator(user, group.id)
    acts_as_owner = has_owner_rights(user, group)
    is_free_group = group.type is GroupType.FREE
    return GroupPermissions(
        can_administer=can_administer,
        can_rename=can_administer or acts_as_owner,
        can_archive=acts_as_owner and group.type is not GroupType.HQ,
        can_add_members=is_free_group and acts_as_owner,
        can_remove_members=is_free_group and (can_administer or acts_as_owner),
    )
